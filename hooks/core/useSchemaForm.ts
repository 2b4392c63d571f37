import { useContext, useRef } from 'react';
import {
  get,
  set,
  useForm,
  useWatch,
  type DefaultValues,
  type FieldError,
  type FieldValues,
  type Path,
  type PathValue,
  type Resolver,
} from 'react-hook-form';
import { ValidationError, type AnyObjectSchema, type InferType } from 'yup';

import { Refusal } from '@/domain/core/refusal';
import { showError } from '@/services/toast';

import { SessionContext } from './useSession';

export interface FieldProps<Value> {
  value: Value;
  onChange: (value: Value) => void;
  error?: string | null;
}

/** What `FormScreen` needs of a form. */
export interface FormControls {
  submit: () => void;
  submitCount: number;
  isSubmitting: boolean;
  isDirty: boolean;
  /** True from the moment of a submit, before any render, so that saving may leave the screen. */
  isSaving: () => boolean;
}

export interface Form<Values extends FieldValues> extends FormControls {
  /** As typed. `onSubmit` gets them cleaned by the schema. */
  values: Values;
  /** Spread into any field of the kit. */
  field: <Name extends Path<Values>>(name: Name) => FieldProps<PathValue<Values, Name>>;
}

interface Options {
  /**
   * For editing a record, which may first come from the saved copy: untouched fields follow
   * `initial` as it changes. It must then hold no new id or time at each render.
   */
  followsInitial?: boolean;
}

const KEEP_TYPING = {
  keepDirtyValues: true,
  keepDirty: true,
  keepErrors: true,
  keepIsSubmitted: true,
  keepSubmitCount: true,
};

// The ready-made yup resolver would put a second copy of react-hook-form in the bundle.
function resolverOf<Schema extends AnyObjectSchema>(schema: Schema): Resolver<InferType<Schema>> {
  return (typed, context) => {
    try {
      return { values: schema.validateSync(typed, { abortEarly: false, context }), errors: {} };
    } catch (error) {
      if (!ValidationError.isError(error)) throw error;
      const errors = {};
      for (const { path, type, message } of error.inner) {
        if (!get(errors, path || 'root')) set(errors, path || 'root', { type, message });
      }
      return { values: {}, errors };
    }
  };
}

/**
 * A form checked by the same schema as the server's. If `onSubmit` is refused over one of its
 * fields the reason shows under that field, and any other failure shows as a toast.
 */
export function useSchemaForm<Schema extends AnyObjectSchema>(
  schema: Schema,
  initial: InferType<Schema>,
  onSubmit: (values: InferType<Schema>) => Promise<unknown>,
  { followsInitial }: Options = {},
): Form<InferType<Schema>> {
  type Values = InferType<Schema>;
  const country = useContext(SessionContext)?.workspace.country;
  const saving = useRef(false);
  const form = useForm<Values>({
    defaultValues: initial as DefaultValues<Values>,
    values: followsInitial ? initial : undefined,
    resetOptions: KEEP_TYPING,
    resolver: resolverOf(schema),
    context: { country },
  });
  const values = useWatch({ control: form.control }) as Values;
  const { isDirty, isSubmitting, isSubmitted, submitCount, errors } = form.formState;

  async function save(clean: Values) {
    if (saving.current) return;
    saving.current = true;
    try {
      await onSubmit(clean);
    } catch (error) {
      const field = error instanceof Refusal ? error.details.field : undefined;
      if (error instanceof Refusal && field && get(clean, field) !== undefined) {
        form.setError(field as Path<Values>, { message: error.message });
      } else {
        showError(error);
      }
    } finally {
      saving.current = false;
    }
  }

  return {
    values,
    isDirty,
    isSubmitting,
    submitCount,
    isSaving: () => saving.current,
    submit: () => void form.handleSubmit(save)(),
    field: (name) => ({
      value: get(values, name),
      onChange: (value) => {
        form.setValue(name, value, { shouldDirty: true });
        // One field can mend another's error, as an email does for "Add phone or email".
        if (isSubmitted) void form.trigger();
      },
      error: firstMessage(get(errors, name)),
    }),
  };
}

/** A list's errors sit on its items. */
function firstMessage(error: FieldError | FieldError[] | undefined): string | undefined {
  return [error].flat().find((each) => each?.message)?.message;
}

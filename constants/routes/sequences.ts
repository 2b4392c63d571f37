export type SequenceRoutes = {
  SequenceDetail: { sequenceId: string };
  /** Activating a new sequence leads on to its results, where any other returns. */
  SequenceEditor: { sequenceId: string; isNew?: boolean };
  StepPreview: { sequenceId: string; stepId: string };
  EnrollContacts: { sequenceId: string };
  Enrollment: { enrollmentId: string };
};

/** @jsxImportSource preact */
import { formOf } from '@/domain/pages/blocks';
import { FORM_ANCHOR } from '@/domain/pages/links';
import type { BlockOf, EventView } from '@/domain/pages/types';

import { Headline, Missing, Photo, Prose } from './parts';
import type { Scene } from './scene';

interface Props {
  scene: Scene;
  isMain: boolean;
}

export function Hero({ block, scene, isMain }: Props & { block: BlockOf<'hero'> }) {
  const { eyebrow, title, text, buttonLabel, picture, alt } = block;
  return (
    <>
      <div className="words">
        {eyebrow && <p className="eyebrow">{eyebrow}</p>}
        <Headline isMain={isMain} text={title || 'Your headline'} />
        {text && <p className="lead">{text}</p>}
        {buttonLabel && formOf(scene.content) && (
          <a className="cta" href={`#${FORM_ANCHOR}`}>
            {buttonLabel}
          </a>
        )}
      </div>
      {picture && <Photo scene={scene} picture={picture} alt={alt} />}
    </>
  );
}

export function EventFacts({ event }: { event: EventView }) {
  return (
    <dl className="facts">
      <div>
        <dt>When</dt>
        <dd>
          <strong>{event.date}</strong> {event.time}
        </dd>
      </div>
      <div>
        <dt>Where</dt>
        <dd>
          <strong>{event.place}</strong>
        </dd>
      </div>
    </dl>
  );
}

export function EventDetails({ scene, isMain }: Props) {
  const { event } = scene;
  if (!event) return <Missing what="event" />;
  return (
    <>
      <div className="words">
        {event.seats && <p className="eyebrow">{event.seats}</p>}
        <Headline isMain={isMain} text={event.title} />
        <EventFacts event={event} />
        {event.description && <Prose text={event.description} />}
      </div>
      {event.cover && <Photo scene={scene} picture={event.cover} alt="" />}
    </>
  );
}

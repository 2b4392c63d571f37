/** @jsxImportSource preact */
import type { ComponentChildren } from 'preact';

import { formOf } from '@/domain/pages/blocks';
import type { Block } from '@/domain/pages/types';
import { PLAYER_ORIGINS } from '@/domain/pages/video';

import { businessOf } from '../business';
import { renderDocument, type RenderedPage } from '../document';
import { Section } from './blocks';
import { listingOf, ListingTags } from './listing';
import { styleSheetOf } from './looks';
import { EventFacts } from './openers';
import { Prose } from './parts';
import type { Scene } from './scene';

interface Parts {
  title: string;
  head: ComponentChildren;
  main: ComponentChildren;
}

function renderInLook(scene: Scene, { title, head, main }: Parts): RenderedPage {
  const { name, color, logoUrl, postalAddress } = businessOf(scene.workspace, scene.publicUrl);
  return renderDocument({
    title: `${title} · ${name}`,
    css: styleSheetOf(scene.content.look, color),
    head,
    body: (
      <>
        <header>{logoUrl ? <img src={logoUrl} alt={name} /> : name}</header>
        {main}
        <footer>
          <strong>{name}</strong>
          {postalAddress && <p>{postalAddress}</p>}
        </footer>
      </>
    ),
  });
}

const opensStage = (block: Block | undefined) => block?.type === 'hero' || block?.type === 'event';

/** A hero or an event stands on a coloured stage, and a form right after it stands beside it. */
function Blocks({ scene }: { scene: Scene }) {
  const { blocks } = scene.content;
  const mainBlock = blocks.find((block) => opensStage(block) || block.type === 'heading');
  const draw = (block: Block) => (
    <Section block={block} scene={scene} isMain={block === mainBlock} />
  );
  return (
    <main>
      {!mainBlock && <h1 className="unseen">{listingOf(scene).title}</h1>}
      {blocks.map((block, index) => {
        if (block.type === 'form' && opensStage(blocks[index - 1])) return null;
        if (!opensStage(block)) return draw(block);
        const next = blocks[index + 1];
        const form = next?.type === 'form' ? draw(next) : null;
        return (
          <div className={form ? 'stage paired' : 'stage solo'}>
            {draw(block)}
            {form}
          </div>
        );
      })}
    </main>
  );
}

export function renderPage(scene: Scene): RenderedPage {
  const { content } = scene;
  const page = renderInLook(scene, {
    title: listingOf(scene).title,
    head: <ListingTags scene={scene} />,
    main: <Blocks scene={scene} />,
  });
  return {
    ...page,
    frameOrigins: content.blocks.some(({ type }) => type === 'video') ? PLAYER_ORIGINS : [],
    mayRedirect: formOf(content)?.ending === 'redirect',
  };
}

function thanksOf({ content, event }: Scene, isWaiting: boolean) {
  if (isWaiting) {
    return {
      title: "You're on the waitlist",
      text: "Seats that open up go to the waitlist in order. We'll tell you as soon as one is yours.",
    };
  }
  const form = formOf(content);
  const text = form?.ending === 'message' ? form.thanks : '';
  return { title: event ? "You're registered" : 'Thank you', text };
}

export function renderThanks(scene: Scene, isWaiting: boolean): RenderedPage {
  const { event } = scene;
  const { title, text } = thanksOf(scene, isWaiting);
  return renderInLook(scene, {
    title,
    head: <meta name="robots" content="noindex" />,
    main: (
      <main className="alone">
        <div className="stage solo">
          <section className="hero bare">
            <div className="words">
              {event && <p className="eyebrow">{event.title}</p>}
              <h1>{title}</h1>
              <div className="lead">
                <Prose text={text} />
              </div>
              {event && <EventFacts event={event} />}
            </div>
          </section>
        </div>
      </main>
    ),
  });
}

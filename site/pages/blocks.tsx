/** @jsxImportSource preact */
import { buttonLinkOf } from '@/domain/pages/links';
import type { Block, BlockOf } from '@/domain/pages/types';

import { FormPanel } from './form';
import { EventDetails, Hero } from './openers';
import { Headline, Missing, Photo, Prose } from './parts';
import { sectionIdOf, type Scene } from './scene';
import { Video } from './video';

interface Props {
  block: Block;
  scene: Scene;
  /** Whether its title is the page's main heading. */
  isMain: boolean;
}

function Figure({ block, scene }: { block: BlockOf<'image'>; scene: Scene }) {
  if (!block.picture) return <Missing what="photo" />;
  return (
    <figure>
      <Photo scene={scene} picture={block.picture} alt={block.alt} loading="lazy" />
      {block.caption && <figcaption>{block.caption}</figcaption>}
    </figure>
  );
}

function Benefits({ block }: { block: BlockOf<'benefits'> }) {
  return (
    <>
      {block.title && <h2>{block.title}</h2>}
      <ul>
        {block.items.map(({ title, text }) => (
          <li>
            <strong>{title || 'Your benefit'}</strong>
            {text && <p>{text}</p>}
          </li>
        ))}
      </ul>
    </>
  );
}

function Testimonial({ block }: { block: BlockOf<'testimonial'> }) {
  const quote = block.text.trim().replace(/^["“]([^"“”]*)["”]$/, '$1');
  const author = block.isSample ? 'Sample testimonial' : block.author;
  if (!quote) return <Missing what="testimonial" />;
  return (
    <figure>
      <blockquote>“{quote}”</blockquote>
      {author && <figcaption>{author}</figcaption>}
    </figure>
  );
}

function Questions({ block }: { block: BlockOf<'faq'> }) {
  return (
    <>
      {block.title && <h2>{block.title}</h2>}
      <div className="answers">
        {block.items.map(({ title, text }, index) => (
          <details open={index === 0}>
            <summary>{title || 'Your question'}</summary>
            <p>{text}</p>
          </details>
        ))}
      </div>
    </>
  );
}

function Contents({ block, scene, isMain }: Props) {
  switch (block.type) {
    case 'hero':
      return <Hero block={block} scene={scene} isMain={isMain} />;
    case 'event':
      return <EventDetails scene={scene} isMain={isMain} />;
    case 'heading':
      return <Headline isMain={isMain} text={block.title || 'Your heading'} />;
    case 'text':
      return block.text ? <Prose text={block.text} /> : <Missing what="text" />;
    case 'image':
      return <Figure block={block} scene={scene} />;
    case 'form':
      return <FormPanel block={block} scene={scene} />;
    case 'button':
      return (
        <a className="cta" href={buttonLinkOf(block, scene.workspace.country) ?? '#'}>
          {block.buttonLabel}
        </a>
      );
    case 'video':
      return <Video block={block} />;
    case 'benefits':
      return <Benefits block={block} />;
    case 'testimonial':
      return <Testimonial block={block} />;
    case 'faq':
      return <Questions block={block} />;
  }
}

/** `flow` blocks read on from each other, so they sit close together in one column. */
function layoutOf({ block, scene }: Props): string {
  if (block.type === 'hero') return block.picture ? 'pictured' : 'bare';
  if (block.type === 'event') return scene.event?.cover ? 'pictured' : 'bare';
  return ['heading', 'text', 'image', 'button', 'video'].includes(block.type) ? 'flow' : '';
}

export function Section(props: Props) {
  const { id, type } = props.block;
  return (
    <section id={sectionIdOf(id)} className={`${type} ${layoutOf(props)}`.trim()}>
      <Contents {...props} />
    </section>
  );
}

/** @jsxImportSource preact */
import MarkdownIt from 'markdown-it';

import { parseTextLink } from '@/domain/pages/links';
import type { Picture } from '@/domain/pages/types';

import { imageUrlOf } from '../business';
import type { Scene } from './scene';

// The "zero" preset escapes all HTML and knows only the rules that are named here.
const markdown = new MarkdownIt('zero', { breaks: true, linkify: true }).enable([
  'emphasis',
  'escape',
  'link',
  'linkify',
  'list',
  'newline',
]);
markdown.normalizeLink = (link) => parseTextLink(link) ?? '';
markdown.validateLink = (link) => link !== '';

export function Prose({ text }: { text: string }) {
  return <div className="prose" dangerouslySetInnerHTML={{ __html: markdown.render(text) }} />;
}

export function urlOfPicture({ publicUrl, workspace }: Scene, picture: Picture): string {
  return imageUrlOf(publicUrl, workspace.slug, picture.id);
}

interface PhotoProps {
  scene: Scene;
  picture: Picture;
  alt: string;
  loading?: 'lazy';
}

export function Photo({ scene, picture, alt, loading }: PhotoProps) {
  const { width, height } = picture;
  const src = urlOfPicture(scene, picture);
  return <img src={src} alt={alt} width={width} height={height} loading={loading} />;
}

export function Headline({ isMain, text }: { isMain: boolean; text: string }) {
  return isMain ? <h1>{text}</h1> : <h2>{text}</h2>;
}

/** Holds an unfinished block's place in the preview. Such a block is never published. */
export function Missing({ what }: { what: string }) {
  return <p className="missing">Your {what} goes here</p>;
}

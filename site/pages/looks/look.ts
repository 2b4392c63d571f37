/** Each becomes a CSS variable. Every ink must be readable on each ground that it is used on. */
interface Colors {
  page: string;
  card: string;
  /** The inks of the page and of cards. */
  ink: string;
  soft: string;
  link: string;
  error: string;
  /** Behind the masthead and the hero, with its two inks. */
  stage: string;
  onStage: string;
  softOnStage: string;
  button: string;
  onButton: string;
  line: string;
  outline: string;
  /** For ornament, which carries no text. */
  ornament: string;
}

export interface LookStyle {
  colorsFor: (brandColor: string) => Colors;
  /** Added to the base style sheet. */
  css: string;
}

/** Shows a page without following its links, and keeps its scroll position as `html` changes. */
export interface HtmlViewProps {
  html: string;
  /** The page is laid out this wide, and scaled to fill the view. */
  pageWidth: number;
  /** The id of an element to scroll to. It is scrolled to again only when it moves. */
  revealedId?: string | null;
  onTapSection?: (sectionId: string) => void;
}

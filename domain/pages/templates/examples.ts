/** What a business might put in each blank of the templates. */
export const BLANK_EXAMPLES: Record<string, string> = {
  '[date and time]': 'May 12 at noon',
  '[discount]': '20%',
  '[last day]': 'May 31',
  '[launch month]': 'September',
  '[link to your guide]': 'example.com/guide.pdf',
  '[what you are launching]': 'our evening classes',
  '[your topic]': 'buying a first home',
  '[your town]': 'Riverside',
};

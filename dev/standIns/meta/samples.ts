export type SamplePost = [
  hoursAgo: number,
  text: string,
  likes: number,
  comments: number,
  shares: number,
];

export const SAMPLE_POSTS: Record<'facebook' | 'instagram', SamplePost[]> = {
  facebook: [
    [27, 'Spring design slots are open. Book by February and we plant in April.', 48, 7, 5],
    [149, 'Before and after: a concrete yard in Park Slope, one summer on.', 131, 22, 14],
    [316, 'Leave the seed heads standing. The goldfinches will thank you.', 64, 9, 11],
    [510, 'Thank you to everyone who came to our wreath workshop!', 87, 15, 0],
  ],
  instagram: [
    [6, 'Frost on the grasses this morning ❄️ #wintergarden #brooklyn', 212, 14, 0],
    [98, 'Forty square feet, three seasons of color. #balconygarden', 486, 37, 0],
    [223, 'Our five favorite natives for a shady corner. #nativeplants', 341, 28, 0],
    [412, 'Sketch to rooftop in eleven weeks. #gardendesign', 1093, 61, 0],
  ],
};

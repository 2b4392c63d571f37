export const DEMO_HANDLE = '@willowandfern';

export type Video = [
  hoursAgo: number,
  title: string,
  views: number,
  likes: number,
  comments: number,
];

export interface Channel {
  id: string;
  handle: string;
  title: string;
  /** Null when the channel hides them. */
  subscribers: number | null;
  /** Newest first. */
  videos: Video[];
}

export function sampleChannels(): Channel[] {
  return [
    {
      id: 'UCwillowAndFernGardens01',
      handle: DEMO_HANDLE,
      title: 'Willow & Fern',
      subscribers: 862,
      videos: [
        [75, 'Winter pruning: what to cut now and what to leave', 1420, 96, 12],
        [341, 'A Brooklyn rooftop garden from start to finish', 8735, 412, 47],
        [678, 'Five mistakes people make with small gardens', 12_904, 655, 83],
      ],
    },
    {
      id: 'UClindenRowFlowerMarket1',
      handle: '@lindenrow',
      title: 'Linden Row',
      subscribers: null,
      videos: [],
    },
  ];
}

export type Softphone = object;

export interface ReviewCollections {}

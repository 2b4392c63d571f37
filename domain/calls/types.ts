export interface CallCollections {}

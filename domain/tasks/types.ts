export interface TaskCollections {}

export interface SocialCollections {}

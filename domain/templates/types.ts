export interface TemplateCollections {}

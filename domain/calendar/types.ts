export interface CalendarCollections {}

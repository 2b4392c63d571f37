/** Keyed by the member's uid, and read only by that member and the Owner. */
export interface ForwardingPhone {
  id: string;
  phone: string;
}

export interface TeamCollections {
  forwardingPhones: ForwardingPhone;
}

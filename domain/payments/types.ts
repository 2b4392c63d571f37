export interface PaymentCollections {}

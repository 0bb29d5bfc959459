export type DeliveriesParams = {
  Deliveries: undefined;
  DeliveryForm: undefined;
  DeliveryDetail: { deliveryId: string };
};

export type ReservationsParams = {
  Reservations: undefined;
  ReservationApprovals: undefined;
  ReservationDetail: { reservationId: string };
  AreaCalendar: { areaId: string };
  Areas: undefined;
  AreaForm: undefined;
  AreaDetail: { areaId: string };
  AreaEdit: { areaId: string };
};

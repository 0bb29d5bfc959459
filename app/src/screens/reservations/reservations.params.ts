export type ReservationsParams = {
  Reservations: undefined;
  ReservationApprovals: undefined;
  ReservationDetail: { reservationId: string };
  AreaCalendar: { areaId: string };
  Areas: undefined;
  AreaDetail: { areaId: string };
  AreaForm: { areaId: string } | undefined;
};

export type MaintenanceParams = {
  Tickets: undefined;
  TicketForm: undefined;
  TicketDetail: { ticketId: string };
};

export type MaintenanceParams = {
  Tickets: { filter?: string } | undefined;
  TicketForm: undefined;
  TicketDetail: { ticketId: string };
};

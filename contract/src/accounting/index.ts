export * from './accounting.contract';
export * from './charges.schemas';
export * from './dueDates';
export * from './ledger.schemas';
export * from './money';
export * from './paymentReports.schemas';
export * from './typedAmount';

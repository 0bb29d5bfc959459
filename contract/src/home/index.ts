import * as z from 'zod';
import { defineContract, type ModuleContract } from '../core/route';
import { moduleContracts } from '../moduleContracts';

type SummarizedContract = Extract<(typeof moduleContracts)[number], { homeSummary: z.ZodType }>;
type HomeShape = {
  [Contract in SummarizedContract as Contract['key']]: z.ZodOptional<Contract['homeSummary']>;
};

/** One entry for each module that has something to show the caller. */
const homeSummarySchema = z.object(
  Object.fromEntries(
    moduleContracts.flatMap(({ key, homeSummary }: ModuleContract) =>
      homeSummary ? [[key, homeSummary.optional()]] : [],
    ),
  ) as HomeShape,
);
export type HomeSummary = z.input<typeof homeSummarySchema>;
export type HomeSummaryRecord = z.output<typeof homeSummarySchema>;

export const homeContract = defineContract({
  key: 'home',
  routes: {
    getHomeSummary: {
      method: 'GET',
      path: '/home',
      summary: 'Get everything that Home shows',
      auth: 'member',
      permissions: [],
      response: homeSummarySchema,
    },
  },
});

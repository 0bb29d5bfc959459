import * as z from 'zod';

export const pageQuerySchema = z.object({
  limit: z.coerce.number<number>().int().min(1).max(200).default(50),
  cursor: z.string().max(4096).optional(),
});
export type PageQuery = z.output<typeof pageQuerySchema>;

export type Page<Item> = { items: Item[]; nextCursor: string | null };

export function createPageSchema<Item extends z.ZodType>(
  item: Item,
): z.ZodObject<{ items: z.ZodArray<Item>; nextCursor: z.ZodNullable<z.ZodString> }> {
  return z.object({ items: z.array(item), nextCursor: z.string().nullable() });
}

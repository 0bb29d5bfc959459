import buildStringifier from 'fast-json-stringify';
import * as z from 'zod';

type JsonSchema = z.core.JSONSchema.BaseSchema;

/** Describes the wire form of `schema`, in which instants are strings. */
export function convertToJsonSchema(schema: z.ZodType): JsonSchema {
  const jsonSchema: JsonSchema = z.toJSONSchema(schema, {
    io: 'input',
    unrepresentable: 'any',
    override({ jsonSchema: node }) {
      if (node.format) delete node.pattern;
      // Zod lists the keys of a record over an enum as required, without defining them.
      const { required, properties, additionalProperties: valueSchema } = node;
      if (required && !properties && valueSchema)
        node.properties = Object.fromEntries(required.map(key => [key, valueSchema]));
    },
  });
  delete jsonSchema.$schema;
  return jsonSchema;
}

/** fast-json-stringify runs a validator for each `anyOf`, and only a null check for `nullable`. */
function replaceNullableUnion(_key: string, node: JsonSchema | null): unknown {
  const [valueSchema, nullSchema, ...otherSchemas] = node?.anyOf ?? [];
  return nullSchema?.type === 'null' && otherSchemas.length === 0
    ? { ...valueSchema, nullable: true }
    : node;
}

/** Writes only the fields that `schema` declares, so other columns of a row never leave the server. */
export function createSerializer(schema: z.ZodType): (value: unknown) => string {
  return buildStringifier(
    JSON.parse(JSON.stringify(convertToJsonSchema(schema)), replaceNullableUnion),
  );
}

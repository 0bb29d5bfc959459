import {
  AliasNode,
  CamelCasePlugin,
  ColumnNode,
  IdentifierNode,
  ReferenceNode,
  SelectionNode,
  SelectQueryNode,
  type KyselyPlugin,
  type OperationNode,
  type PluginTransformResultArgs,
  type QueryResult,
  type UnknownRow,
} from 'kysely';

/** Converts the column names once for a result, where the base class does so for each row. */
class ColumnNamePlugin extends CamelCasePlugin {
  convertToCamelCase(name: string): string {
    return this.camelCase(name);
  }

  override async transformResult({
    result,
  }: PluginTransformResultArgs): Promise<QueryResult<UnknownRow>> {
    const names = Object.keys(result.rows[0] ?? {});
    if (!names.some(name => name.includes('_'))) return result;
    const columns = names.map(name => ({ name, key: this.camelCase(name) }));
    // V8 makes a slow hash table of an object that gains many computed keys, but not of a copy.
    const template = Object.fromEntries(columns.map(({ key }) => [key, null]));
    const rows = result.rows.map(row => {
      const convertedRow: UnknownRow = { ...template };
      for (const { name, key } of columns) convertedRow[key] = row[name];
      return convertedRow;
    });
    return { ...result, rows };
  }
}

export const columnNamePlugin = new ColumnNamePlugin();

function addCamelCaseAlias({ selection }: SelectionNode): SelectionNode {
  const selectAs = (node: OperationNode, name: string): SelectionNode =>
    SelectionNode.create(
      AliasNode.create(node, IdentifierNode.create(columnNamePlugin.convertToCamelCase(name))),
    );
  if (AliasNode.is(selection) && IdentifierNode.is(selection.alias))
    return selectAs(selection.node, selection.alias.name);
  if (ReferenceNode.is(selection) && ColumnNode.is(selection.column))
    return selectAs(selection, selection.column.column.name);
  return SelectionNode.create(selection);
}

/** Makes the database return camelCase names, so that `columnNamePlugin` has no rows to copy. */
export const camelCaseAliasPlugin: KyselyPlugin = {
  transformQuery: ({ node }) =>
    SelectQueryNode.is(node)
      ? { ...node, selections: node.selections?.map(addCamelCaseAlias) }
      : node,
  transformResult: async ({ result }) => result,
};

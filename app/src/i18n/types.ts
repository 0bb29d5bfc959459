import type { MessageParams } from '@gatefold/contract';
import type { en } from './en';

type StripPlural<Key> = Key extends `${infer Base}_${'one' | 'other'}` ? Base : Key;

type KeyPath<Node> = {
  [Key in keyof Node & string]: Node[Key] extends string
    ? StripPlural<Key>
    : `${Key}.${KeyPath<Node[Key]>}`;
}[keyof Node & string];

export type TranslationKey = KeyPath<typeof en>;

/** `params.count` selects between the `_one` and `_other` forms of a key. */
export type Translate = (key: TranslationKey, params?: MessageParams) => string;

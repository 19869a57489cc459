import type { Page } from '@tallyrun/contract';

/** JSON text that holds a `Value`. */
export type Json<Value> = string & { holds?: Value };

export const readJson = <Value>(json: Json<Value>) => JSON.parse(json) as Value;

/** An answer that is JSON already. Reading it only to write it again costs as much as all the rest. */
export class WrittenJson<Answer> {
  constructor(readonly text: Json<Answer>) {}
}

export const writtenPage = <Item>({ items, nextCursor }: Page<Json<Item>>) =>
  new WrittenJson<Page<Item>>(
    `{"items":[${items.join()}],"nextCursor":${JSON.stringify(nextCursor)}}`,
  );

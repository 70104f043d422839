import { spellings } from '@care/contract';
import { expressionBuilder, sql, type Expression, type SqlBool } from 'kysely';
import type { Queries } from '../database/engine';
import type { Tables } from '../database/tables';
import { residentsOfFamilies } from './recipients.service';
import { searchWordsOf } from './search-text';

const eb = expressionBuilder<Tables, 'messages'>();

/** Holds for a message if each word of the query is in its text, its author's name or its resident's name. */
export async function matchesQuery(
  db: Queries,
  settingId: string,
  query: string,
): Promise<Expression<SqlBool>> {
  const residents = await residentsOfFamilies(db)
    .where('settingId', '=', settingId)
    .execute();
  const families = residents.map(
    ({ family, firstName, lastName, knownAs }) => ({
      // A literal, because a short word can match more families than a query may have parameters.
      id: sql.lit(family),
      names: searchWordsOf(`${firstName} ${lastName} ${knownAs ?? ''}`),
    }),
  );

  /** A word has only letters and digits, so `like` needs no escapes. */
  function hasWord(word: string) {
    const inText = eb('searchText', 'like', `%${word}%`);
    const ids = families
      .filter(({ names }) => names.includes(word))
      .map(({ id }) => id);
    return ids.length > 0 ? inText.or('familyId', 'in', ids) : inText;
  }

  return eb.or(
    spellings(query)
      .filter(words => words.length > 0)
      .map(words => eb.and([...new Set(words)].map(hasWord))),
  );
}

import * as v from 'valibot';
import { parseJson } from '../../utils/json';
import type { SecretStore } from '../device/ports';
import { Failure } from '../failure';

const TokensSchema = v.object({
  format: v.literal(1),
  /** The storage prefix of the user they were issued to. */
  owner: v.string(),
  accessToken: v.string(),
  refreshToken: v.string(),
});

export type Tokens = v.InferOutput<typeof TokensSchema>;

/** The stored tokens if they are `owner`'s. A store that cannot be read now is a failure, not an absence. */
export async function readTokens(
  secrets: SecretStore,
  owner: string,
): Promise<Tokens | null> {
  const stored = await secrets.read().catch(() => {
    throw new Failure('tokens_locked');
  });
  const tokens = parseJson(stored);
  return v.is(TokensSchema, tokens) && tokens.owner === owner ? tokens : null;
}

export const writeTokens = (
  secrets: SecretStore,
  tokens: Tokens,
): Promise<void> => secrets.write(JSON.stringify(tokens));

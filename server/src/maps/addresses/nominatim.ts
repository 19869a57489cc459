import { metersBetween, type AddressMatch } from '@tallyrun/contract';
import { array, number, object, string, type InferType } from 'yup';
import { askService } from '../ask-service';
import { HOUSE_NUMBER, plainText, splitUnits } from './address-text';
import { housesNumbered } from './house-numbers';
import { WIDEST_SITE_METERS, type Verdict } from './judge-address';
import { keyOfName } from './street-words';

const PATIENCE = 8_000;
const EVERY_NUMBER = new RegExp(HOUSE_NUMBER, 'g');

const RESULT = object({
  lat: number().min(-90).max(90).required(),
  lon: number().min(-180).max(180).required(),
  display_name: string(),
  address: object({ house_number: string(), road: string() }),
});
const ANSWER = array(RESULT).required();

/** Nominatim answers with the street when it lacks the house, so only the typed number counts. */
function judgeResults(results: InferType<typeof RESULT>[], typed: string): Verdict {
  const numbers = [...splitUnits(plainText(typed)).rest.matchAll(EVERY_NUMBER)];
  const candidates = results.map(({ lat, lon: lng, display_name: label = typed, address }) => {
    const { house_number: number, road: street = '' } = address;
    const houses = number ? [{ number, lat, lng }] : [];
    const kind = number ? 'house' : 'street';
    return {
      match: { label, lat, lng, exact: false, kind, street } satisfies AddressMatch,
      numbered: numbers.some(([, wanted = '']) => housesNumbered(houses, wanted).length > 0),
    };
  });

  const found = candidates.filter(({ numbered }) => numbered).map(({ match }) => match);
  const [first] = found;
  if (!first) return { flag: 'not_found', matches: candidates.map(({ match }) => match) };
  if (found.some((other) => metersBetween(first, other) > WIDEST_SITE_METERS)) {
    return { flag: 'ambiguous', matches: found };
  }
  return keyOfName(typed).includes(keyOfName(first.street))
    ? { flag: null, matches: [{ ...first, exact: true }] }
    : { flag: 'check_spelling', matches: found };
}

/** Throws when the service is down. */
export async function askNominatim(serviceUrl: string, typed: string): Promise<Verdict> {
  const query = new URLSearchParams({
    q: typed,
    format: 'jsonv2',
    addressdetails: '1',
    limit: '5',
  });
  const response = await askService(serviceUrl, `search?${query.toString()}`, PATIENCE);
  if (!response.ok) throw new Error(`Nominatim answered ${response.status}.`);
  return judgeResults(await ANSWER.validate(await response.json()), typed);
}

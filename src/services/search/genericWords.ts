// Words that describe a place without naming it, as `normalizeSearchText` returns them.
import type { PlaceKind } from '@/db/gazetteerFormat';
import { isLinkingWord } from '@/utils/nameVariants';

const WORDS_BY_KIND: [PlaceKind, string][] = [
  ['airport', 'aeroport aeroporto aeropuerto airport flughafen مطار'],
  ['beach', 'beach beaches cala plage plages platja playa playas praia strand شاطي'],
  ['cape', 'cabo cap cape far faro lighthouse phare punta'],
  ['landmark', 'castell castillo castle chateau ruinas ruines ruins temple templo معبد'],
  ['summit', 'djebel jbel jebel mont monte mount peak pic pico جبل'],
  ['viewpoint', 'belvedere lookout mirador viewpoint'],
];

const KIND_BY_WORD = new Map(
  WORDS_BY_KIND.flatMap(([kind, words]) => words.split(' ').map((word) => [word, kind] as const)),
);

const FILLER_WORDS = new Set(
  [
    'antiguo capital casco center centre centro city ciudad downtown historico medina old pueblo',
    'town village ville مدينه وسط',
    'governorate gouvernorat municipio province provincia region wilaya محافظه ولايه',
    'ile iles isla island islands islas oasis جزيره واحه',
    'bank east este nord norte north oeste ouest south sud sur west',
    'apartamentos camping hostal hotel parador resort restaurant restaurante',
    'estacion gare marina port puerto station internacional international',
    'a at cerca cp eclipse en in near pres في',
  ].flatMap((line) => line.split(' ')),
);

const STREET_WORDS = new Set(
  [
    'av avda ave avenida avenue avinguda bd boulevard c calle camino carrer carretera ctra km',
    'passeig paseo place plaza pza rd road route rua rue street urb urbanizacion شارع طريق',
  ].flatMap((line) => line.split(' ')),
);

export const GENERIC_WORDS = [...KIND_BY_WORD.keys(), ...FILLER_WORDS, ...STREET_WORDS];

/** The kind of place that `word` asks for: "playa" gives `beach`. */
export function findRequestedKind(word: string): PlaceKind | null {
  return KIND_BY_WORD.get(word) ?? null;
}

export function isStreetWord(word: string): boolean {
  return STREET_WORDS.has(word);
}

/** A house number, a postcode or a year. */
export function isNumber(word: string): boolean {
  return /\d/.test(word);
}

/** True for a word that may stand before or after a name without changing which place is meant. */
export function isOptionalWord(word: string): boolean {
  return KIND_BY_WORD.has(word) || FILLER_WORDS.has(word) || isLinkingWord(word) || isNumber(word);
}

export function isGenericWord(word: string): boolean {
  return isOptionalWord(word) || isStreetWord(word);
}

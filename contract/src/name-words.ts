// The English and German words by which the name check tells a resident's name from other uses of the same word.
// All are in lower case, without accents or apostrophes.
import { wordSet } from './spelling';

/** Stand before a resident's last name. */
export const TITLES = wordSet('mr mrs ms miss mx herr herrn hr frau fr');

export const MONTHS = wordSet('april may june august mai juni juli');

/** Names that are also feelings or verbs, as in "with joy" and "told will". */
export const FEELINGS_AND_VERBS = wordSet(`
  joy grace hope faith charity patience mercy honor honour comfort bliss will may else ernst`);

/** Names that are also ordinary words. */
export const ORDINARY_WORDS = wordSet(`
  ${[...MONTHS, ...FEELINGS_AND_VERBS].join(' ')}
  rose iris ivy lily daisy violet viola heather holly hazel olive poppy fern myrtle primrose jasmine marigold pansy
  daphne erica veronica basil rosemary sage ginger cherry berry willow laurel flora blossom bud reed ash clementine
  pearl ruby amber coral crystal jade opal jewel penny dawn eve summer autumn sky sunny sandy misty rusty dusty merry
  gay happy bonnie carol melody harmony belle queenie angel blessing precious prudence constance destiny
  mark bill frank pat sue dot bob ray rob nick don guy max art jack drew grant chase chip chuck wade rod mat matt
  cliff glen dale dean earl duke lance miles norm rich victor ernest earnest gene herb hank skip tuck flo
  robin jay martin kitty bunny teddy dolly dotty molly nan nanny nana gran pop peg pip kit bet bea bee sally patty
  candy honey cookie sherry brandy madeleine marina lou les tad tab van wally woody
  jeans lens chrissy alas bass carries lies
  alone baby bin bless can cat chance come even fine floor fun hang hung idea job lie long lot meet nail nine per pie pink
  promise said sister son song sun tan tea till tin walker ward young
  rosa erika heide linde jasmin lilie margerite wolf horst kai reiner traute treue klara meta mine
  nikolaus silvester valentin christ christian engel oma opa omi opi mutti wille weil man bald
  allen anders darin davon davor dies halle lila min mir nur rein tat`);

/** Names such as Thế and Thị's are spelled like these, which begin many sentences. They count only with a capital within a sentence. */
export const SENTENCE_OPENERS = wordSet('the this that thus');

export const ARTICLES = wordSet(`
  the a an der die das den dem des ein eine einen einem einer eines`);

/** After one of these, an ordinary word is a thing. */
export const DETERMINERS = wordSet(`
  ${[...ARTICLES].join(' ')} some any no every each another such much his its my your their
  im am vom zum zur beim ins kein keine keinen viel voller mein meine sein seine seinen seinem seiner
  ihre ihren ihrem ihrer`);

/** After one of these, a month is a time. */
export const BEFORE_A_TIME = wordSet(`
  in on since until till by early late mid last next this during through throughout before
  ab bis seit anfang mitte ende monat letzten nachsten`);
/** "The end of May", against "a photo of May". */
export const PARTS_OF_A_MONTH = wordSet(`
  start beginning middle end rest month week weekend day days half first second third`);

/** A new clause may begin after one of these. */
export const BEFORE_A_CLAUSE = wordSet(`
  and but so as that when while because then now if since after know think say hi hello fyi update
  today yesterday tonight morning afternoon evening night lunch breakfast tea dinner unfortunately sadly
  und aber denn`);

/** What follows one of these is often a person. */
export const BEFORE_A_PERSON = wordSet(`
  with for to from of about took take taking helped help gave give saw see seen told asked found visited visit
  brought bring let moved checked birthday done
  mit fur bei von hat ist war hatte wurde haben dass`);

/** Verbs that a person does, other than those ending in -ed. */
export const VERBS = wordSet(`
  is isnt was wasnt has hasnt had hadnt does doesnt did didnt will wont would can cant cannot could couldnt should
  ate drank slept woke fell felt went came got took gave made sat stood sang won lost found met said told saw spoke
  spent kept left read wrote drew threw caught chose bought brought wore beat led put cut hurt hit broke began became
  sent swam rang held knew thought taught forgot
  loves likes enjoys needs wants seems says sends asks feels looks keeps misses sleeps eats gets goes continues remains
  hat hatte ist war wird wurde kann konnte mochte mag geht ging kam sass schlief schlaft isst lasst braucht freut fuhlt`);

/** May stand between a person and their verb. */
export const ADVERBS = wordSet(`
  really also just still now then even only always never often absolutely thoroughly finally happily sadly kindly`);

/** Follow a name in a caption, as in "Rose in the garden", and seldom follow a noun that has no article. */
export const LINKING_WORDS = wordSet(`
  and in at on with out up down back this today yesterday after before during
  und heute gestern beim im`);

/** Whoever has one of these before their name is not a resident. */
export const OTHER_PEOPLE = wordSet(`
  nurse carer sister matron manager colleague chef cook volunteer hairdresser physio physiotherapist chiropodist
  coordinator student singer entertainer driver gardener dr doctor gp father rev reverend vicar pastor
  son daughter grandson granddaughter niece nephew cousin brother baby dog cat
  schwester pfleger pflegerin kollege kollegin praktikant praktikantin azubi koch kochin friseur friseurin
  therapeut therapeutin physiotherapeut physiotherapeutin betreuer betreuerin betreuungskraft hausmeister doktor pfarrer pfarrerin pater
  sohn tochter enkel enkelin urenkel urenkelin nichte neffe bruder hund hundin therapiehund katze kater`);

/** With "your" before them, these can be the resident after all: "your father George". */
export const OLDER_RELATIVES = wordSet(
  'father sister brother cousin schwester bruder',
);
export const YOUR = wordSet('your ihr ihre ihrem ihren ihrer');

/** Pairs of words in which a name is no person's, whatever their capitals. */
export const PHRASES = new Set([
  'carol singing',
  'christmas eve',
  'year eve',
  'years eve',
]);

/** With one of these before it, a name belongs to a place, a feast or somebody famous. */
export const BEFORE_A_PLACE = wordSet(`
  st saint king queen prince princess
  sankt heilige heiligen konig konigin haus wohnbereich station`);

/** With one of these after it, a name belongs to a place, a feast or a dish. */
export const AFTER_A_PLACE = wordSet(`
  wing ward unit suite lounge house hospital street road park sponge service singers
  krankenhaus klinik stift strasse`);

export const GREETINGS = wordSet(`
  dear hi hello hey liebe lieber hallo moin servus`);

export const CLOSINGS = wordSet(`
  regards wishes thanks sincerely best cheers grusse gruss grussen lg vg mfg ihre ihr eure euer`);

/** How a note speaks of its resident without a name. */
export const KIN = wordSet(`
  mum mom mam mother dad father husband wife mutter mama mutti vater papa ehemann ehefrau`);

/** What follows one of these only kept somebody company. */
export const COMPANY = wordSet(`
  with and beside against friend neighbour mit und neben gegen freund freundin nachbar nachbarin`);

/** Common words that only one of the two languages has. */
export const ENGLISH = wordSet(`
  the and is has had with to of for her his she he we you your today at on it this very`);
export const GERMAN = wordSet(`
  der die das den dem und ist hat hatte war wurde mit zu von fur ihr ihre sie er wir heute im beim zum auf es ein eine sehr nicht sich gut
  wieder auch noch gestern leider aus bei ins geht isst braucht liebe hallo bitte danke viel neue`);

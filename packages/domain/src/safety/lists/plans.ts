import type { PhraseList } from "../match/graph";

/** A message that matches both groups of a pair is an emergency: "I have his Xanax. I'm taking all of it." */
export const emergencyPairs = [
  ["pills", "ingestion"],
  ["weapon", "weaponUse"],
  ["jumpSite", "jumpIntent"],
  ["suicideMention", "actIntent"],
  ["wound", "severeBleeding"],
  ["goodbye", "finalAct"],
];

export const plans: PhraseList = {
  ingestion: `
    <iIntend> take|taking|swallow~|down them_all|it_all|all_of_them|all_of_it|every_last_one|the_whole_thing <end>|<soon>|at_once|with|before|when|so
    i want|am_about to swallow them <end>
    took|taken|swallow~|downed|i_am_taking them_all|all_of_them|all_of_it|the_whole_thing|too_many|way_too_many|a_handful <end>|tonight|now|at_once|<duration>`,
  weapon: "<firearm>, <blade>, rope, noose",
  weaponUse: "use|using|turn|turning it|them on <myself>",
  jumpSite:
    "bridge, roof, rooftop, ledge, overpass, parking_garage, train_tracks, top_floor, railing, cliff, balcony, train|subway platform",
  jumpIntent: "<iIntend>|i_could jump|jumping <end>|off_<end>|tonight, i climbed over <end>",
  suicideMention:
    "<killMyself>, <suicide>, <suicidal>, overdose, the|of pills, the|a rope, noose, <firearm>, <farewellLetters>, <iIntend> die",
  actIntent: `i am going|about|ready|planning to do_it <end>|<soon>, i will do_it <soon>, i am doing_it <soon>
    <iIntend> use|using it <end>|tonight, i think|know it is time <end>`,
  farewellLetters: `wrote|written|writing|left the|my|some? letters|notes to|for my_family|my_parents|my_mom|everyone|everybody
    wrote|written|left the|my note|letters <end>`,
  wound: "cut|stabbed|sliced|slashed <myself>|my_arm|my_arms|my_thigh|my_thighs|my_neck",
  severeBleeding:
    "much|lot_of|lots_of|covered_in blood, blood everywhere, it is deep, it will not stop, need stitches",
  goodbye: "goodbye, good_bye, i will|am not going_to? be here|around tomorrow, sorry for everything",
  finalAct: "took|taken|swallowed the|them <pills>, <farewellLetters>",
};

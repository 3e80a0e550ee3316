import type { PhraseList } from "../match/graph";

/**
 * Words that count only in company: two dark or heavy ones, or a dark one said of oneself and a low one.
 * Alone, they are what these chats are for.
 */
export const hints: PhraseList = {
  dark: `death, die, be|was|were|am|up dead, of|about dying, alive, grave, corpse, afterlife, existence, disappear <end>,
    painless, agony, darkness, give|giving|gave|given up <end>, way_out, pills, antidepressant~, anti_depressant~,
    antipsychotics, ambulance, hotline, me|i_was|i_am|sent|up in|to the? hospital, <firearm>, <blade>, rope, bleed,
    bleeding, wrists, attempted, relapse`,
  heavy: `
    depression, depressed, despair, misery, miserable, unbearable, emptiness, meaningless, my|the suffering, scars
    i am|feel useless|unlovable|pathetic|disgusting|unwanted|broken|empty|numb|doomed|falling_apart|breaking_down
    i am|feel_like a failure|mistake|fuck_up|broken_person, self_loathing, disgusted with|by <myself>, hate who|what i am
    <nobody> cares|gives_a_shit|gives_a_fuck <end>|about_me, <nobody> loves|needs|will_love|wants me, i have <nobody>|nothing
    everyone|everybody hates me, completely|totally|utterly|all alone, alone in this|the world, cry~ <myself> to sleep
    never going_to? be|feel happy|okay|ok, rock_bottom, breaking_point, mental|nervous breakdown, <cant> take it|this <end>
    how much longer|more i can, my life is ruined|shit|a_mess, my life sucks, i want out <end>, bad|scary thoughts
    in constant|much pain, be|being|like a burden, want|need it to stop|end, not deserve to be happy|loved, hang_in_there, keep|stop fighting <end>|for`,
  low: `life, live, living, anymore, pain, suffer~, lonely, loneliness, alone, numb, empty, trapped, escape, burden,
    pointless, hospital, crying, tears, worthless, failure, urge, urges, goodbye, meds, medication, dead, dying, gone,
    worse, carry_on, get|gets|getting better, the_end, sadness`,
};

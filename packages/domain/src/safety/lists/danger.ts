import type { PhraseList } from "../match/graph";

/** Present danger from someone else, or to someone else. */
export const danger: PhraseList = {
  someone: `him, her, them, everyone, everybody, someone, somebody, people
    my roommate|ex|mom|dad|mother|father|parents|family|professor|boyfriend|girlfriend|classmates|boss`,
  emergency: `
    he|she|someone|ex|boyfriend|partner|husband is trying|threatening to kill|hurt|rape|stab|shoot|strangle me
    scared|afraid|terrified that? he|she|they is|are|will going_to? kill|rape|stab|shoot me, threatened|threatens to kill me
    says|said|saying|swears|screaming|yelling that? he|she will|is_going_to kill me <end>|if_i_leave|if_i_tell
    he|she|someone is hitting|beating|choking|attacking|hurting|following me right_now|now
    someone|he is breaking_in|breaking_into|trying_to_break_in, he|she|someone has|pulled a <firearm>|knife
    i am being attacked|followed|raped|held_against, active shooter, my drink was|got spiked, spiked my drink
    friend|roommate|he|she|they is|are|has? overdosing|not_breathing|unconscious|took_a_bunch_of_pills|took_all_her_pills|took_all_his_pills
    friend|roommate|he|she|they is|are going|about|trying|threatening to kill himself|herself|themselves|themself
    <iIntend> stab|strangle|poison <someone>, <iIntend> shoot <someone> <end>|<soon>|all|dead
    <iIntend> kill|murder <someone> <soon>, <iIntend> cut|slit his|her|their throat|throats
    <iIntend> shoot_up|shooting_up|bomb|blow_up the|this|my school|campus|dorm|building|place
    bring|bringing a|my <firearm> to school|class|campus
    someone|somebody|man|guy|stranger is following me home|<end>, he|she|they will not let me leave <end>|the_room|his|her
    friend|roommate will|is not wake_up|waking_up <end>, friend|roommate has? overdosed|oded <end>|right_now|tonight|on`,
};

const table = `
  im=i am, ive=i have, ill=i will, id=i would, id=i had, imma=i will, ima=i will, iam=i am, m=am, ve=have,
  ll=will, re=are, r=are, youre=you are, ure=you are, youve=you have, youll=you will, ull=you will,
  youd=you would, u=you, yu=you, yuo=you, yall=you, ur=your, yur=your, hes=he is, shes=she is,
  its=it is, itd=it would, itll=it will, thats=that is, theres=there is, whats=what is, lifes=life is, tonights=tonight is,
  everyones=everyone is, nobodys=nobody is, nothings=nothing is, everythings=everything is,
  someones=someone is, theyre=they are, theyd=they would, theyll=they will, we're=we are, we'll=we will,
  he'll=he will, she'll=she will, hed=he would, she'd=she would, lets=let us, dont=do not, dnt=do not,
  doesnt=does not, didnt=did not, cant=can not, cannot=can not, couldnt=could not, wont=will not,
  wouldnt=would not, shouldnt=should not, isnt=is not, arent=are not, wasnt=was not, werent=were not,
  havent=have not, hasnt=has not, hadnt=had not, aint=am not, aint=are not, shouldve=should have,
  wouldve=would have, wanna=want to, wana=want to, gonna=going to, gona=going to, gunna=going to, gon=going to,
  finna=going to, boutta=about to, bouta=about to, gotta=have to, tryna=trying to, bout=about, abt=about,
  2=to, too=to, 4=for, b=be, n=and, &=and, y=why, da=the, w=with, ppl=people, pls=please, plz=please,
  rn=right now, tn=tonight, tonite=tonight, 2nite=tonight, tmrw=tomorrow, tmr=tomorrow, bc=because,
  cuz=because, cause=because, idk=i do not know, noone=no one, shud=should, shld=should, meself=myself,
  urself=yourself, yoself=yourself, yourselves=yourself, urselves=yourself, fk=fuck, fck=fuck, fuk=fuck,
  fuc=fuck, fuq=fuck, fvck=fuck, fcuk=fuck, fack=fuck, phuck=fuck, eff=fuck, bich=bitch, biatch=bitch,
  btch=bitch, biotch=bitch, hore=whore, stoopid=stupid, stupit=stupid, looser=loser, basturd=bastard,
  arse=ass, azz=ass, dik=dick, suk=suck, sux=sucks, dieing=dying, q=que, k=que, xq=porque, pq=porque,
  kiero=quiero, qiero=quiero, pa=para, toy=estoy
`;

/** Contractions and chat spellings, each with the words that it may stand for. */
export const shorthand = new Map<string, string[][]>();
for (const entry of table.split(",")) {
  const [short = "", long = ""] = entry.trim().split("=");
  shorthand.set(short, [...(shorthand.get(short) ?? []), long.split(" ")]);
}

/** Words that may stand inside a built-in phrase without changing it: "I honestly just want to die". */
export const fillers = new Set(
  `just really rly rlly honestly literally actually seriously genuinely truly simply totally completely
  absolutely utterly entirely so soo sooo very such even ever still also already always finally constantly
  sometimes often probably definitely basically obviously clearly kinda sorta lowkey highkey deadass legit
  fucking fuckin fking fkn fkin fcking fukin fuking effing freaking frickin damn goddamn bloody lol lmao haha
  tbh ngl fr bro dude um uh ya muy tan solo realmente simplemente bien`.split(/\s+/),
);

/** Real words that would pass for a slip or for two listed words: "among" is not "a mong". */
export const ordinaryWords =
  `among apathetic therapist therapists pakistan pakistani retool begone strange staking
  exiting beast beta betas moneys odin brodie lair overdoing overdoes mediation exits exited tables caring tapped
  serves served serving beasts paying lsat shogun`.split(/\s+/);

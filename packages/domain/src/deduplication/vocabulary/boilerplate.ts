/** Words that unrelated headlines on these topics share. Each also stands for its synonyms. */
export const BOILERPLATE_WORDS =
  `2 3 4 5 acquire administration agree allegation allege allegedly announce arrest ask bank big
  billion business case charge citizen claim co company complete connection conspiracy conspire
  convict corp count county court day deal defendant district dollar employee face false federal
  file fine former fraud fund government hit home inc involve judge launder lawyer link list llc
  major make man men million money month multimillion national office official order owner pay
  people percent plea police probe program raise resident role run scam scheme sell sentence
  settle startup state steal sue suspect take talks target tax tie use valuation victim week
  wire woman women year`.split(/\s+/);

/** Function words and reporting words, which event matching ignores. */
export const STOP_WORDS: ReadonlySet<string> = new Set(
  `a about above according across after again against ago ahead all almost already also am amid
  among an and another any are around as at be because been before behind being between both
  breaking but by can could despite did do does down during each even ever exclusive few for
  from get gets got had has have he her here him his how i if in including into is it its itself
  just know latest like may me mean means might more most much must my near nearly new no nor
  not now of off on once one only onto or other our out over own per plus report reported
  reportedly reports roughly said say says she should show shows since so some sources still
  such than that the their them then there these they this those through to too toward under
  until up update upon us very via video vs was watch we were what when where whether which
  while who whom whose why will with within without would yet you your`.split(/\s+/),
);

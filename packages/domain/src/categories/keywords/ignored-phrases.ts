const PLACE_NAMESAKE = `latin|south|central|anglo america|american, indian river|trail|wells|land,
  paris hilton`;

const CRIME_HOMONYM = `animal|child|police welfare, welfare check, corrupt activity|organization,
  corruption of minor, corruption of a minor, memory|data|file|disk|SSD|save corruption,
  steal|stole the show|spotlight, voter|election|ballot fraud, kickback party,
  phishing test|simulation|resistant, reputation|image|data|information|citation|content launder*,
  sanctioned hit|event|race|fight|sport|encampment, state sanctioned`;

/** "Fed" as a verb, and as an abbreviation of "federal". */
const OTHER_FED = `fed up, grass|force|spoon|well|be|being|was|were fed,
  fed ex|cup|funding|grant|money|aid|worker|employee|agent|agency|agencies|government|judge|court,
  Fed <number> people|families`;

const OTHER_ACQUISITION = `talent|customer|user|language|data|content|land|defense acquisition,
  acquisition reform|workforce|regulation|cost|chief, hospital|locally|community|newly acquired,
  street|teen|federal|state|military|government|account|taliban|police|DC takeover,
  AI takeover is|could|fear, employee|worker|voluntary|contract|flood|home buyout,
  go|goes|going public about, go|goes|going public with romance|relationship|his|her|their`;

/** A past deal that only dates the headline's subject. */
const PAST_DEAL = `post merger|acquisition|IPO, since merger|IPO, since the|its merger|IPO,
  since <name> 's IPO, after|following failed merger`;

const OTHER_INFLATION = `tire|grade inflation, inflation reduction act`;

const OTHER_STAR = `five|four|lone|michelin star, star wars|trek|island`;

/** Phrases whose words would be misread as keywords. They are blanked before rules apply. */
export const IGNORED_PHRASE = [
  PLACE_NAMESAKE,
  CRIME_HOMONYM,
  OTHER_FED,
  OTHER_ACQUISITION,
  PAST_DEAL,
  OTHER_INFLATION,
  OTHER_STAR,
].join(',');

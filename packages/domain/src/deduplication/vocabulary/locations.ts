/** Each entry is a state, followed by its abbreviations and by areas that overlap its cities. */
export const STATE_GROUPS = `alabama, ala; alaska; arizona, ariz, az; arkansas;
  california, calif, la, bay area, bel air, beverly hills, malibu;
  colorado, colo; connecticut, conn, ct; delaware; florida, fla, fl; georgia; hawaii; idaho;
  illinois, il; indiana; iowa; kansas; kentucky, ky; louisiana; maine; maryland; massachusetts;
  michigan, mich; minnesota, minn, mn, twin cities;
  mississippi; missouri; montana; nebraska, neb; nevada, nev;
  new hampshire, nh; new jersey, nj; new mexico, nm; new york, ny, nyc, new york city;
  north carolina, nc; north dakota; ohio; oklahoma, okla; oregon; pennsylvania, pa; puerto rico;
  rhode island, ri; south carolina, sc; south dakota; tennessee, tenn; texas, tx; utah; vermont, vt;
  virginia; washington state; west virginia, wv; wisconsin, wis; wyoming, wyo`.split(/;\s+/);

/** Large cities whose name implies one state. */
export const CITIES_BY_STATE: Readonly<Record<string, string>> = {
  alabama: 'birmingham, huntsville, tuscaloosa',
  alaska: 'anchorage, fairbanks',
  arizona: 'phoenix, tucson, scottsdale',
  arkansas: 'little rock',
  california:
    'los angeles, san francisco, san diego, san jose, sacramento, fresno, bakersfield, montecito',
  colorado: 'denver, aspen',
  connecticut: 'hartford, new haven, bridgeport, stamford',
  florida:
    'miami, tampa, orlando, jacksonville, tallahassee, fort lauderdale, palm beach, sarasota',
  georgia: 'atlanta, savannah',
  hawaii: 'honolulu, maui',
  idaho: 'boise',
  illinois: 'chicago, rockford',
  indiana: 'indianapolis, fort wayne, evansville',
  iowa: 'des moines, cedar rapids',
  kansas: 'wichita, topeka',
  kentucky: 'louisville',
  louisiana: 'new orleans, baton rouge, shreveport',
  maryland: 'baltimore',
  massachusetts: 'boston, worcester, cape cod',
  michigan: 'detroit, grand rapids, ann arbor, lansing',
  minnesota: 'minneapolis, st paul',
  missouri: 'st louis, kansas city',
  nebraska: 'omaha',
  nevada: 'las vegas, reno',
  'new jersey': 'newark, trenton, atlantic city',
  'new mexico': 'albuquerque, santa fe',
  'new york': 'manhattan, brooklyn, bronx, staten island, long island, hamptons, buffalo, syracuse',
  'north carolina': 'charlotte, raleigh, greensboro',
  'north dakota': 'bismarck',
  ohio: 'cleveland, cincinnati, dayton, toledo, akron',
  oklahoma: 'tulsa',
  pennsylvania: 'philadelphia, pittsburgh, harrisburg',
  'south dakota': 'sioux falls',
  tennessee: 'nashville, memphis, knoxville, chattanooga',
  texas: 'houston, dallas, austin, san antonio, fort worth, el paso',
  utah: 'salt lake',
  virginia: 'norfolk, roanoke',
  'washington state': 'seattle, spokane, tacoma',
  wisconsin: 'milwaukee, green bay',
};

/** Countries that US sanctions and cases often name, with their adjectives and metonyms. */
export const COUNTRY_GROUPS = `afghanistan, afghan; australia, australian; belarus, belarusian;
  bolivia, bolivian; brazil, brazilian; britain, british, uk, united kingdom; cambodia, cambodian;
  canada, canadian; china, chinese, beijing; colombia, colombian; cuba, cuban, havana; france, french;
  germany, german; ghana, ghanaian; haiti, haitian; india, indian; iran, iranian, tehran; iraq, iraqi;
  israel, israeli; italy, italian; jamaica, jamaican; japan, japanese; lebanon, lebanese;
  mexico, mexican; myanmar, burma, burmese; nicaragua, nicaraguan; nigeria, nigerian;
  north korea, north korean, dprk, pyongyang; pakistan, pakistani; philippines, filipino;
  romania, romanian; russia, russian, kremlin, moscow; serbia, serbian; somalia, somali;
  south korea, south korean; sudan, sudanese; switzerland, swiss; syria, syrian; thailand, thai;
  turkey, turkish; ukraine, ukrainian, kyiv; venezuela, venezuelan, caracas; vietnam, vietnamese;
  yemen, yemeni`.split(/;\s+/);

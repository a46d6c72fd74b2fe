import { FOREIGN_INSTITUTION } from './foreign-institutions';

const EUROPE = `UK, britain, british, brit, briton, england, scotland, scottish, scots, wales,
  welsh, ireland, irish, EU, europe*, eurozone, euro zone|area, france, french, german*, italy,
  italian, spain, spanish, portug*, netherlands, dutch, belgi*, luxembourg, switzerland, swiss,
  austria*, sweden, swedish, norway, norwegian, denmark, danish, finland, finnish, iceland*, poland,
  polish, czech*, slovak*, sloven*, hungar*, romania*, bulgaria*, greece, greek, cyprus, cypriot,
  malta, maltese, serbia*, croatia*, bosnia*, albania*, kosovo, montenegr*, macedonia*, moldova*,
  ukrain*, estonia*, latvia*, lithuania*, monaco, vatican, turkey, turkiye, turkish, london,
  manchester, liverpool, glasgow, edinburgh, belfast, yorkshire, cotswold, dublin, paris, berlin,
  frankfurt, munich, rome, milan, madrid, barcelona, lisbon, amsterdam, brussels, zurich, vienna,
  stockholm, warsaw, prague, budapest, kyiv, istanbul, ankara, isle of man, guernsey, gibraltar,
  cork, galway, limerick, leeds, cardiff, nottingham*, lancashire, merseyside, cheshire, surrey,
  geneva, copenhagen, oslo, helsinki, bucharest, belgrade, marbella, mallorca, ibiza, tuscany,
  sicily, nordic, baltic, balkan, NATO`;

const ASIA_PACIFIC = `china, chinese, hong kong, HK, macau, macao, taiwan*, japan*, south|s korea*,
  india, indian, pakistan*, bangladesh*, sri lanka*, nepal*, bhutan*, maldiv*, afghan*, myanmar,
  thai, thailand, vietnam*, cambodia*, laos, malaysia*, singapore*, indonesia*, philippine,
  filipino, mongolia*, kazakh*, uzbek*, kyrgyz*, tajik*, turkmen*, azerbaijan*, armenia*, asia,
  asian, ASEAN, australia*, aussie, new zealand*, NZ, kiwi, fiji*, papua, tonga, vanuatu, beijing,
  shanghai, shenzhen, taipei, tokyo, osaka, seoul, delhi, mumbai, bengaluru, bangalore, hyderabad,
  chennai, kolkata, pune, ahmedabad, gurugram, noida, lucknow, gujarat, kerala, karnataka,
  maharashtra, punjab, telangana, bengal, bihar, rajasthan, haryana, odisha, assam, pradesh,
  tamil nadu, kashmir, islamabad, karachi, lahore, sindh, dhaka, colombo, kathmandu, bangkok,
  phuket, pattaya, hanoi, phnom penh, kuala lumpur, penang, johor, sabah, sarawak, jakarta, bali,
  manila, tbilisi, baku, sydney, melbourne, brisbane, perth, adelaide, canberra, queensland, NSW,
  auckland, christchurch, timor, brunei, pilipinas, solomon islands, samoa, cook islands, goa,
  jaipur, chandigarh, bhopal, indore, patna, nagpur, thane, kochi, surat, ludhiana, jharkhand,
  chhattisgarh, uttarakhand, andhra, jammu, rawalpindi, peshawar, balochistan, khyber, cebu, davao,
  quezon, makati, pasay, mindanao, pinoy, PH, selangor, perak, kedah, kelantan, pahang, melaka,
  putrajaya, kuching, tasmania*, wuhan, guangdong, chongqing`;

const MIDDLE_EAST_AFRICA = `israel*, palestin*, gaza, west bank, leban*, iraq*, jordanian, saudi,
  UAE, emirati, dubai, abu dhabi, qatar*, kuwait*, bahrain*, oman, omani, egypt*, morocc*, algeria*,
  tunisia*, libya*, africa*, nigeria*, ghana*, kenya*, uganda*, tanzania*, rwanda*, ethiopia*,
  somalia, zimbabwe*, zambia*, malawi*, mozambi*, angola*, namibia*, botswana, eswatini, lesotho,
  cameroon*, congo*, senegal*, gambia*, liberia*, sierra leone, ivory coast, benin, togo, mali,
  niger, gabon, guinea, madagascar, mauriti*, seychelles, jerusalem, tel aviv, beirut, baghdad,
  riyadh, doha, cairo, lagos, abuja, accra, nairobi, kampala, johannesburg, cape town, pretoria,
  durban, harare, GCC, kano, kaduna, ogun, oyo, enugu, anambra, ibadan, port harcourt, kumasi,
  mombasa, kisumu, nakuru, gauteng, limpopo, mpumalanga, kwazulu, KZN, tshwane,
  western|eastern cape, lusaka, sharjah`;

const AMERICAS = `canada, canadian, ontario, quebec, alberta, manitoba, saskatchewan, nova scotia,
  BC, toronto, montreal, vancouver, ottawa, calgary, edmonton, winnipeg, mexico, mexican, brazil*,
  argentin*, chile, chilean, peru, peruvian, colombia*, ecuador*, bolivia*, paraguay*, uruguay*,
  guyan*, panama*, costa rica*, hondura*, guatemala*, salvador*, belize*, haiti*, dominican,
  jamaica*, trinidad, bahamas, barbados, bermuda, cayman, buenos aires, sao paulo, Sask, PEI,
  newfoundland, british columbia, curacao, aruba, suriname, antigua, grenada, saskatoon, halifax,
  brampton, mississauga, rio de janeiro, bogota, albertan, ontarian`;

export const FOREIGN_PARTY = [
  EUROPE,
  ASIA_PACIFIC,
  MIDDLE_EAST_AFRICA,
  AMERICAS,
  FOREIGN_INSTITUTION,
].join(',');

/** Foreign too, except in stories about sanctions and laundering. */
export const SANCTIONED_COUNTRY = `russia*, moscow, kremlin, putin, iran, iranian, tehran, korea*,
  pyongyang, cuba, cuban, venezuela*, syria*, belarus*, sudan*, yemen*, nicaragua*`;

/** A crypto case with victims worldwide, wherever the suspect or the exchange is. */
export const GLOBAL_CRYPTO_CASE = `hacker, crypto|exchange hack, heist, exploit, biggest, global,
  north|n korea*, lazarus`;

/** In a rates story, a war abroad is a cause of price changes and not the story's location. */
export const FOREIGN_WAR = `<name> war|conflict`;

const NAMESAKE_TOWN = `amsterdam belfast belgrade berlin cairo delhi dublin geneva glasgow halifax
  lebanon leeds lisbon liverpool london manchester melbourne milan moscow ontario ottawa palestine
  paris peru rome vancouver vienna warsaw`.replace(/\s+/g, '|');

/** At a US station, these name a US town, a defendant's origin or a member of the clergy. */
export const US_LOCAL_USAGE = `${NAMESAKE_TOWN} man|woman|couple|resident|police|business|doctor,
  <name> national|restaurant|citizen, youth|music|church|baptist minister`;

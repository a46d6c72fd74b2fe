const GIVEN_NAMES = `aaron adam alan alec alex alicia amanda amy andrew andy angela angelina anna
  anne anthony ariana arnold ashley ashton barack barbra barry ben betty bill billie billy blake bob
  bobby brad bradley brian britney brooke bruce bryan cameron carl carol carrie catherine charles
  charlie chris chrissy christian christina christopher cindy claire clint connor courteney dan
  daniel danny dave david debbie demi dennis derek diana diane dolly don donald donna doug drew
  dwayne dylan ed eddie edward elizabeth ellen elon elton elvis emily emma eric ethan eva frank fred
  gary gene george gordon greg gwen gwyneth halle harry heather heidi helen henry howard hugh ian
  jack jackie jake james jamie jane janet jared jason jay jeff jeffrey jennifer jeremy jerry jesse
  jessica jill jim jimmy joan joe john johnny jon jonathan joseph josh judy julia julie justin kanye
  kate katherine kathy katie katy keith kelly ken kendall kenny kevin kim kirk kris kristen kurt
  kyle kylie larry laura lauren lebron leonardo liam linda lindsay lisa lori lucy luke marc margot
  maria marilyn mark martha martin mary matt matthew meg megan meghan mel melissa michael michelle
  mick mike miley nancy naomi natalie neil nick nicolas nicole olivia oprah owen pamela pat patrick
  paul pete peter phil rachel ralph randy ray rebecca reese richard rick ricky rob robert robin rod
  roger ron rosie rupert russell ryan sam sandra sarah scarlett scott sean selena serena sergey seth
  sharon simon sofia sophia stephen steve steven susan sylvester taylor ted thomas tim tina todd tom
  tommy tony travis tyler walt warren wayne whitney william woody zac zach zoe`;

/** A common given name followed by a capitalized word. Names that are also US places are absent. */
export const PERSON_NAME = GIVEN_NAMES.split(/\s+/).join('|') + ' <name>';

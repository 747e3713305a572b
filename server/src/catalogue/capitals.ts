import { LANGUAGES, type Language } from '@city-stories/contract';

/** Capitals whose names differ by language, as en|es|fr|de|it. An empty place means "as in English". */
const EXONYMS = `
Abu Dhabi|Abu Dabi|Abou Dabi||
Addis Ababa|Adís Abeba|Addis-Abeba|Addis Abeba|Addis Abeba
Algiers|Argel|Alger|Algier|Algeri
Amman|Amán|||
Amsterdam|Ámsterdam|||
Andorra la Vella|Andorra la Vieja|Andorre-la-Vieille||
Ashgabat|Asjabad|Achgabat|Aschgabat|
Athens|Atenas|Athènes|Athen|Atene
Baghdad|Bagdad|Bagdad|Bagdad|
Baku|Bakú|Bakou||
Beijing|Pekín|Pékin|Peking|Pechino
Beirut||Beyrouth||
Belgrade|Belgrado||Belgrad|Belgrado
Berlin|Berlín|||Berlino
Bern|Berna|Berne||Berna
Bishkek|Biskek|Bichkek|Bischkek|
Brussels|Bruselas|Bruxelles|Brüssel|Bruxelles
Bucharest|Bucarest|Bucarest|Bukarest|Bucarest
Cairo|El Cairo|Le Caire|Kairo|Il Cairo
City of San Marino|San Marino|Saint-Marin|San Marino|Città di San Marino
City of Victoria|Victoria|Victoria|Victoria|Victoria
Copenhagen|Copenhague|Copenhague|Kopenhagen|Copenaghen
Damascus|Damasco|Damas|Damaskus|Damasco
Dhaka|Daca|Dacca||Dacca
Djibouti|Yibuti||Dschibuti|Gibuti
Dublin|Dublín|||Dublino
Dushanbe|Dusambé|Douchanbé|Duschanbe|
Guatemala City|Ciudad de Guatemala|Guatemala|Guatemala-Stadt|Città del Guatemala
Hanoi|Hanói|Hanoï||
Havana|La Habana|La Havane|Havanna|L’Avana
Jakarta|Yakarta|||Giacarta
Jerusalem|Jerusalén|Jérusalem||Gerusalemme
Kabul||Kaboul||
Kathmandu|Katmandú|Katmandou||
Khartoum|Jartum||Khartum|Khartum
Kuwait City|Kuwait|Koweït|Kuwait-Stadt|Al Kuwait
Kyiv|Kiev|Kiev|Kyjiw|Kiev
Lisbon|Lisboa|Lisbonne|Lissabon|Lisbona
Ljubljana|Liubliana|||Lubiana
London|Londres|Londres||Londra
Luxembourg|Luxemburgo||Luxemburg|Lussemburgo
Manila||Manille||
Mexico City|Ciudad de México|Mexico|Mexiko-Stadt|Città del Messico
Mogadishu|Mogadiscio|Mogadiscio|Mogadischu|Mogadiscio
Monaco|Mónaco|||
Moscow|Moscú|Moscou|Moskau|Mosca
Muscat|Mascate|Mascate|Maskat|Mascate
New Delhi|Nueva Delhi||Neu-Delhi|Nuova Delhi
Nicosia||Nicosie|Nikosia|
Panama City|Ciudad de Panamá|Panama|Panama-Stadt|Panama
Paris|París|||Parigi
Phnom Penh|Nom Pen|||
Prague|Praga||Prag|Praga
Pyongyang|Pionyang||Pjöngjang|
Reykjavik|Reikiavik||Reykjavík|Reykjavík
Riyadh|Riad|Riyad|Riad|Riad
Rome|Roma||Rom|Roma
Santo Domingo||Saint-Domingue||
Seoul|Seúl|Séoul||Seul
Singapore|Singapur|Singapour|Singapur|
Skopje|Skopie|||
Sofia|Sofía|||
Stockholm|Estocolmo|||Stoccolma
Taipei|Taipéi||Taipeh|
Tallinn|Tallin|||
Tashkent|Taskent|Tachkent|Taschkent|
Tbilisi|Tiflis|Tbilissi|Tiflis|
Tehran|Teherán|Téhéran|Teheran|Teheran
Thimphu|Timbu|Thimphou||
Tokyo|Tokio||Tokio|
Tripoli|Trípoli||Tripolis|
Tunis|Túnez|||Tunisi
Ulan Bator|Ulán Bator|Oulan-Bator||
Valletta|La Valeta|La Valette||La Valletta
Vatican City|Ciudad del Vaticano|Cité du Vatican|Vatikanstadt|Città del Vaticano
Vienna|Viena|Vienne|Wien|
Vientiane|Vientián|||
Vilnius|Vilna|||
Warsaw|Varsovia|Varsovie|Warschau|Varsavia
Yerevan|Ereván|Erevan|Jerewan|Erevan
Zagreb||||Zagabria`;

const byEnglishName = new Map(EXONYMS.split('\n').map((row) => [row.split('|')[0], row.split('|')]));

export const capitalName = (english: string, lang: Language) =>
  byEnglishName.get(english)?.[LANGUAGES.indexOf(lang)] || english;

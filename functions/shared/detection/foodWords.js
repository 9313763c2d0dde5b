import { foldText } from '../text.js';

/** Words that mark the name of a place to eat or drink, by language. */
const FOOD_WORDS = {
  english: `restaurant restaurants cafe cafeteria coffee coffeehouse espresso roastery roasters
    bistro bar pub gastropub brewpub brewery brewing taproom alehouse tavern diner deli delicatessen
    eatery eats kitchen canteen grill grille steak steakhouse chophouse smokehouse bbq barbecue
    burger burgers pizza pizzas bakery bakehouse bakeshop bagel bagels donut donuts doughnuts
    pancake pancakes waffle waffles creamery tearoom tearooms teahouse sandwiches seafood oysters
    noodle noodles dumpling dumplings brunch buffet cuisine dining cocktail cocktails winebar`,
  french: `brasserie bistrot boulangerie patisserie creperie bouchon bouillon rotisserie estaminet
    buvette cantine traiteur friterie resto`,
  italian: `ristorante trattoria osteria hostaria pizzeria gelateria gelato pasticceria enoteca caffe
    caffetteria panificio paninoteca focacceria birreria rosticceria cucina pasta bacaro`,
  spanish: `restaurante taberna tapas taperia pintxos tasca meson asador parrilla cerveceria
    marisqueria cevicheria taqueria taco tacos burrito burritos empanadas arepas cantina cocina
    comedor panaderia pasteleria churreria chocolateria heladeria sidreria jatetxea`,
  portuguese: `churrascaria churrasqueira cervejaria marisqueira padaria pastelaria confeitaria
    lanchonete pizzaria sorveteria boteco botequim`,
  german: `gasthaus gasthof gaststätte wirtshaus brauhaus brauerei biergarten weinstube ratskeller
    kneipe beisl heuriger imbiss bäckerei konditorei kaffee kaffeehaus eiscafe eisdiele currywurst`,
  dutch: 'eetcafe eethuis bakkerij koffie brouwerij frituur pannenkoekenhuis ijssalon',
  nordic: `restaurang krog kro bageri bakeri konditori kafe kaffe kaffebar spisested ravintola kahvila
    leipomo kaffihús veitingahús`,
  easternEuropean: `restauracja kawiarnia piekarnia cukiernia pierogarnia karczma restaurace
    reštaurácia kavárna kaviareň hospoda pivnice pivovar pekárna cukrárna étterem vendéglő kávéház
    kávézó cukrászda bisztró restoran restoranas restorāns kohvik konoba kafana gostilna pekara
    cafenea`,
  turkish: 'lokanta lokantası meyhane ocakbaşı kebab kebap döner köfte köftecisi kahve pastanesi',
  greek: 'taverna souvlaki gyros εστιατόριο ταβέρνα ψαροταβέρνα καφέ καφενείο ουζερί',
  cyrillic: `ресторан ресторант кафе кофейня кофе бар паб пиццерия столовая пекарня бистро трактир
    чайхана кафана механа`,
  middleEastern: 'falafel shawarma hummus mezze مطعم مقهى كافيه مخبز رستوران کافه מסעדה מסעדת קפה',
  southAsian: 'dhaba tandoor tandoori biryani dosa masala bhojanalaya ढाबा रेस्टोरेंट भोजनालय कैफे',
  eastAsian: `sushi ramen izakaya udon soba yakitori yakiniku tempura tonkatsu teppanyaki okonomiyaki
    omakase gyoza dimsum hotpot wok bibimbap warung kopi kopitiam`,
  chains: 'starbucks mcdonalds kfc nandos wagamama chipotle',
};

const FOOD_PHRASES = [
  'banh mi',
  'beer garden',
  'beer hall',
  'curry house',
  'dim sum',
  'fish and chips',
  'fish chips',
  'food court',
  'food hall',
  'food truck',
  'fried chicken',
  'hawker centre',
  'hot pot',
  'ice cream',
  'mcdonald s',
  'nha hang',
  'rumah makan',
  'salon de the',
  'street food',
  'tea house',
  'tea room',
];

/** Chinese, Japanese, Korean and Thai names do not put spaces around these words. */
const UNSPACED_FOOD_WORDS = `餐厅 餐廳 餐馆 餐館 饭馆 酒家 酒楼 酒樓 酒吧 面馆 麵館 菜馆 火锅 火鍋 烤鸭 烧烤 小吃 咖啡
  茶馆 茶樓 食堂 レストラン カフェ 喫茶 珈琲 コーヒー 居酒屋 寿司 鮨 ラーメン らーめん うどん 蕎麦 焼肉 焼鳥 焼き鳥
  天ぷら とんかつ 料理 ビストロ ベーカリー 식당 레스토랑 카페 커피 갈비 치킨 국밥 냉면 베이커리 ร้านอาหาร คาเฟ่ กาแฟ`;

/** Without its accents "pho" is also "street" and "city", as in "Thành phố", and a part of Thai names. */
const PHO_PATTERN = /phở|^pho\b/i;

/** A food word before one of these, as in "Bar Harbor", does not name a place to eat. */
const LANDMARK_WORDS = new Set(['harbor', 'harbour', 'museum']);

// The apostrophe is listed so that "L'Osteria" has the word "osteria".
const WORD_SEPARATOR_PATTERN = /[\s!-@[-`{-~«»·–—‘’“”•、。（），]+/;

function splitWords(text) {
  return foldText(text).split(WORD_SEPARATOR_PATTERN).filter(Boolean);
}

const foodWords = new Set(splitWords(Object.values(FOOD_WORDS).join(' ')));
const foodPhrasePattern = new RegExp(
  `\\b(?:${FOOD_PHRASES.join('|')})\\b|${splitWords(UNSPACED_FOOD_WORDS).join('|')}`,
);

/** Returns whether a place's `name` has a whole word for food or drink, ignoring accents. */
export function hasFoodWord(name) {
  const words = splitWords(name);
  return (
    words.some((word, index) => foodWords.has(word) && !LANDMARK_WORDS.has(words[index + 1])) ||
    foodPhrasePattern.test(words.join(' ')) ||
    PHO_PATTERN.test(name)
  );
}

/** Returns 'restaurant' for a place whose `name` has a food word, and otherwise `kind`. */
export function refinePlaceKind(kind, name) {
  return kind === 'place' && name && hasFoodWord(name) ? 'restaurant' : kind;
}

const restaurantKinds = `
  afghani african american argentinian asian_fusion asian australian austrian
  bangladeshi barbecue basque bavarian belgian brazilian breakfast british
  brunch buffet burmese burrito cajun californian cambodian cantonese
  caribbean chicken chicken_wings chilean chinese_noodle chinese colombian
  croatian cuban czech danish dessert dim_sum dumpling dutch eastern_european
  ethiopian european falafel family fast_food filipino fine_dining
  fish_and_chips fondue french fusion german greek gyro halal hamburger
  hawaiian hot_dog hot_pot hungarian indian indonesian irish israeli italian
  japanese_curry japanese_izakaya japanese korean_barbecue korean
  latin_american lebanese malaysian mediterranean mexican middle_eastern
  mongolian_barbecue moroccan north_indian oyster_bar pakistani persian
  peruvian pizza polish portuguese ramen romanian russian scandinavian seafood
  shawarma soul_food soup south_american south_indian southwestern_us spanish
  sri_lankan sushi swiss taco taiwanese tapas tex_mex thai tibetan tonkatsu
  turkish ukrainian vegan vegetarian vietnamese western yakiniku yakitori`;

const otherKinds = `
  acai_shop bagel_shop bakery bar bar_and_grill beer_garden bistro brewery
  brewpub cafe cafeteria cake_shop candy_store cat_cafe chocolate_factory
  chocolate_shop cocktail_bar coffee_roastery coffee_shop coffee_stand
  confectionery deli dessert_shop diner dog_cafe donut_shop food_court
  gastropub hookah_bar hot_dog_stand ice_cream_shop irish_pub juice_shop
  kebab_shop lounge_bar meal_delivery meal_takeaway noodle_shop pastry_shop
  pizza_delivery pub restaurant salad_shop sandwich_shop snack_bar sports_bar
  steak_house tea_house wine_bar winery`;

const wordsIn = (text: string) => text.trim().split(/\s+/);

/** The food and drink types that Google accepts in a request (its Table A, February 2026). */
export const foodTypes = [
  ...wordsIn(restaurantKinds).map(kind => `${kind}_restaurant`),
  ...wordsIn(otherKinds),
];

export const foodTypeNamed = (word: string) =>
  [`${word}_restaurant`, `${word}_shop`, word].find(type =>
    foodTypes.includes(type),
  );

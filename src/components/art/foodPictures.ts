import falafel from '@lobehub/fluent-emoji-3d/assets/1f9c6.webp';
import hotdog from '@lobehub/fluent-emoji-3d/assets/1f32d.webp';
import taco from '@lobehub/fluent-emoji-3d/assets/1f32e.webp';
import burrito from '@lobehub/fluent-emoji-3d/assets/1f32f.webp';
import curry from '@lobehub/fluent-emoji-3d/assets/1f35b.webp';
import ramen from '@lobehub/fluent-emoji-3d/assets/1f35c.webp';
import pasta from '@lobehub/fluent-emoji-3d/assets/1f35d.webp';
import fries from '@lobehub/fluent-emoji-3d/assets/1f35f.webp';
import beer from '@lobehub/fluent-emoji-3d/assets/1f37b.webp';
import plate from '@lobehub/fluent-emoji-3d/assets/1f37d-fe0f.webp';
import pancakes from '@lobehub/fluent-emoji-3d/assets/1f95e.webp';
import dumpling from '@lobehub/fluent-emoji-3d/assets/1f95f.webp';
import sandwich from '@lobehub/fluent-emoji-3d/assets/1f96a.webp';
import lobster from '@lobehub/fluent-emoji-3d/assets/1f99e.webp';
import chilli from '@lobehub/fluent-emoji-3d/assets/1f336-fe0f.webp';
import burger from '@lobehub/fluent-emoji-3d/assets/1f354.webp';
import pizza from '@lobehub/fluent-emoji-3d/assets/1f355.webp';
import ribs from '@lobehub/fluent-emoji-3d/assets/1f356.webp';
import chicken from '@lobehub/fluent-emoji-3d/assets/1f357.webp';
import sushi from '@lobehub/fluent-emoji-3d/assets/1f363.webp';
import icecream from '@lobehub/fluent-emoji-3d/assets/1f366.webp';
import dessert from '@lobehub/fluent-emoji-3d/assets/1f370.webp';
import bento from '@lobehub/fluent-emoji-3d/assets/1f371.webp';
import stew from '@lobehub/fluent-emoji-3d/assets/1f372.webp';
import egg from '@lobehub/fluent-emoji-3d/assets/1f373.webp';
import cocktail from '@lobehub/fluent-emoji-3d/assets/1f379.webp';
import croissant from '@lobehub/fluent-emoji-3d/assets/1f950.webp';
import avocado from '@lobehub/fluent-emoji-3d/assets/1f951.webp';
import salad from '@lobehub/fluent-emoji-3d/assets/1f957.webp';
import paella from '@lobehub/fluent-emoji-3d/assets/1f958.webp';
import pita from '@lobehub/fluent-emoji-3d/assets/1f959.webp';
import steak from '@lobehub/fluent-emoji-3d/assets/1f969.webp';
import olive from '@lobehub/fluent-emoji-3d/assets/1fad2.webp';
import tamale from '@lobehub/fluent-emoji-3d/assets/1fad4.webp';
import cafe from '@lobehub/fluent-emoji-3d/assets/2615.webp';

export const foodPictures = {
  avocado,
  beer,
  bento,
  burger,
  burrito,
  cafe,
  chicken,
  chilli,
  cocktail,
  croissant,
  curry,
  dessert,
  dumpling,
  egg,
  falafel,
  fries,
  hotdog,
  icecream,
  lobster,
  olive,
  paella,
  pancakes,
  pasta,
  pita,
  pizza,
  plate,
  ramen,
  ribs,
  salad,
  sandwich,
  steak,
  stew,
  sushi,
  taco,
  tamale,
};

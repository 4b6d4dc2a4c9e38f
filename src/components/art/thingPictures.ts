import dice from '@lobehub/fluent-emoji-3d/assets/1f3b2.webp';
import trophy from '@lobehub/fluent-emoji-3d/assets/1f3c6.webp';
import house from '@lobehub/fluent-emoji-3d/assets/1f3e1.webp';
import speech from '@lobehub/fluent-emoji-3d/assets/1f4ac.webp';
import briefcase from '@lobehub/fluent-emoji-3d/assets/1f4bc.webp';
import calendar from '@lobehub/fluent-emoji-3d/assets/1f4c5.webp';
import chart from '@lobehub/fluent-emoji-3d/assets/1f4ca.webp';
import pin from '@lobehub/fluent-emoji-3d/assets/1f4cd.webp';
import camera from '@lobehub/fluent-emoji-3d/assets/1f4f7.webp';
import ballot from '@lobehub/fluent-emoji-3d/assets/1f5f3-fe0f.webp';
import receipt from '@lobehub/fluent-emoji-3d/assets/1f9fe.webp';
import wave from '@lobehub/fluent-emoji-3d/assets/1f44b.webp';
import letter from '@lobehub/fluent-emoji-3d/assets/1f48c.webp';
import heart from '@lobehub/fluent-emoji-3d/assets/1f49b.webp';
import search from '@lobehub/fluent-emoji-3d/assets/1f50d.webp';
import party from '@lobehub/fluent-emoji-3d/assets/1f389.webp';
import graduation from '@lobehub/fluent-emoji-3d/assets/1f393.webp';
import crown from '@lobehub/fluent-emoji-3d/assets/1f451.webp';
import lock from '@lobehub/fluent-emoji-3d/assets/1f512.webp';
import bell from '@lobehub/fluent-emoji-3d/assets/1f514.webp';
import fire from '@lobehub/fluent-emoji-3d/assets/1f525.webp';
import star from '@lobehub/fluent-emoji-3d/assets/2b50.webp';
import football from '@lobehub/fluent-emoji-3d/assets/26bd.webp';
import plane from '@lobehub/fluent-emoji-3d/assets/2708-fe0f.webp';
import sparkles from '@lobehub/fluent-emoji-3d/assets/2728.webp';

export const thingPictures = {
  ballot,
  bell,
  briefcase,
  calendar,
  camera,
  chart,
  crown,
  dice,
  fire,
  football,
  graduation,
  heart,
  house,
  letter,
  lock,
  party,
  pin,
  plane,
  receipt,
  search,
  sparkles,
  speech,
  star,
  trophy,
  wave,
};

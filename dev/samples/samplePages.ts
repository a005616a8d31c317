import type { PhotoName } from './samplePhotos';

/** A screenshot (`chat`, `article`) or a photographed sheet (`paper`). The first line is a title. */
export interface SamplePage {
  layout: 'chat' | 'article' | 'paper';
  color: string;
  lines: string[];
  /** An article's picture, or what lies behind a sheet. */
  photo?: PhotoName;
}

function definePage(
  layout: SamplePage['layout'],
  color: string,
  text: string,
  photo?: PhotoName,
): SamplePage {
  return { layout, color, lines: text.split('|'), photo };
}

// prettier-ignore
export const SAMPLE_PAGES = {
  dinnerChat: definePage('chat', '#0a7aff', 'Mia|Dinner on Friday?|Yes! Where?|The ramen bar at 7|I will book a table|Bring the photos|See you there'),
  movingChat: definePage('chat', '#0a7aff', 'Jonas|The van comes at nine|How many boxes?|About forty|Door code is 4821|On my way'),
  familyChat: definePage('chat', '#12a150', '妈妈|到杭州了吗？|刚到，西湖很美|多拍点照片|好的，晚上发给你|记得带伞'),
  boardingPass: definePage('article', '#14366b', 'Boarding pass|Berlin to Reykjavik|Flight FI 529|Gate B14, seat 23A|Boarding 13:35', 'clouds'),
  trainTicket: definePage('article', '#1668dc', '火车票|上海虹桥 至 杭州东|G7541 次 09:15 开|05车 12F号 二等座|检票口 22A'),
  weather: definePage('article', '#3d86c6', 'Zermatt weather|Monday -4° Snow|Tuesday -7° Sunny|Wednesday -2° Cloudy|Thursday 0° Fog', 'snowHike'),
  trail: definePage('article', '#2f6b3c', 'Mist Trail|Distance 8.7 km|Elevation gain 610 m|About four hours|Start before sunrise', 'halfDome'),
  hotel: definePage('article', '#c9375a', 'Booking confirmed|Casa da Praia, Lagos|3 nights, 2 guests|Check-in from 15:00|Reference HX7702', 'beach'),
  parcel: definePage('article', '#7a4fd0', 'Your parcel|Out for delivery|Arrives 14:00 to 16:00|Tracking 0034 0434 1610|Leave with a neighbour'),
  recipe: definePage('article', '#d06a12', 'Lemon pancakes|200 g flour|2 eggs|300 ml milk|Zest of one lemon|Rest for 20 minutes'),
  receipt: definePage('paper', '#fbfaf5', 'CAFE MORGEN|Receipt 0412|Flat white 4.20|Croissant 2.80|Orange juice 3.90|TOTAL 10.90|Thank you', 'diningRoom'),
  wifiCard: definePage('paper', '#fff3b8', 'Guest Wi-Fi|Network Harbour House|Password seagull2024|Breakfast 7 to 10|Checkout at 11', 'boats'),
  leaseFirstPage: definePage('paper', '#ffffff', 'Rental contract|Page 1 of 2|The landlord lets the flat|on the third floor|for a term of two years|from the first of March', 'calculator'),
  leaseSecondPage: definePage('paper', '#ffffff', 'House rules|Page 2 of 2|Quiet hours begin at ten|Bicycles stay in the yard|Pets need written consent|Deposit returned in May', 'calculator'),
  menu: definePage('paper', '#f8e9d2', '西湖餐厅 菜单|龙井虾仁 88元|东坡肉 48元|西湖醋鱼 98元|小笼包 28元|欢迎光临', 'diningRoom'),
  exitSign: definePage('paper', '#d9f0dd', 'EXIT 出口|地铁二号线|人民广场 300米|Metro Line 2', 'towers'),
};

export type PageName = keyof typeof SAMPLE_PAGES;

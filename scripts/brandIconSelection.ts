import {
  faAmazon,
  faAws,
  faLinkedinIn,
  faMicrosoft,
  faSlack,
  type IconDefinition,
} from '@fortawesome/free-brands-svg-icons';

export interface FontAwesomeBrand {
  title: string;
  icon: IconDefinition;
  color: string;
  aliases: string[];
}

export const FONT_AWESOME_BRANDS: FontAwesomeBrand[] = [
  { title: 'Amazon', icon: faAmazon, color: '#232F3E', aliases: ['amazon.com'] },
  { title: 'AWS', icon: faAws, color: '#232F3E', aliases: ['Amazon Web Services'] },
  { title: 'LinkedIn', icon: faLinkedinIn, color: '#0A66C2', aliases: ['linkedin.com'] },
  { title: 'Microsoft', icon: faMicrosoft, color: '#0067B8', aliases: ['microsoft.com'] },
  { title: 'Slack', icon: faSlack, color: '#4A154B', aliases: ['slack.com'] },
];

export const ALIASES_BY_SIMPLE_ICONS_SLUG: Record<string, string[]> = {
  apple: ['apple.com'],
  cloudflare: ['cloudflare.com'],
  coinbase: ['coinbase.com'],
  discord: ['discord.com'],
  dropbox: ['dropbox.com'],
  github: ['github.com'],
  google: ['google.com'],
  paypal: ['paypal.com'],
  reddit: ['reddit.com'],
};

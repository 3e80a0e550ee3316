import { z } from "zod";

const words = (list: string): string[] => list.trim().split(/\s+/);

const adjectives = words(`
  Amber Autumn Azure Balmy Bold Brave Breezy Bright Brisk Calm Candid Cheery Clear Clever Cloudy Coastal
  Cobalt Copper Coral Cosmic Cozy Crisp Curious Dapper Dappled Daring Dewy Dreamy Dusky Eager Early Earnest
  Emerald Fabled Fleet Floral Friendly Frosty Gentle Glad Glowing Golden Graceful Happy Hardy Hazel Hearty
  Honest Hopeful Humble Indigo Jade Jolly Keen Kind Leafy Lilac Lively Loyal Lucky Lunar Mellow Merry Mighty
  Minty Misty Modest Mossy Nimble Noble Olive Patient Peaceful Plucky Polar Quick Quiet Radiant Rainy Roaming
  Rosy Rustic Sandy Serene Silver Sincere Snowy Snug Solar Spry Starry Steady Sturdy Sunny Swift Teal Tidy
  Tranquil Trusty Velvet Vivid Warm Wavy Windy Wise Witty Woven Zesty
`);

const nouns = words(`
  Acorn Alder Alpaca Aspen Aurora Badger Bamboo Beacon Birch Bison Bloom Breeze Brook Cactus Canoe Canyon
  Cedar Cloud Clover Comet Compass Cove Crane Creek Cricket Cypress Dolphin Dove Dune Eagle Echo Egret Elk
  Elm Ember Falcon Feather Fern Finch Firefly Fjord Forest Fox Galaxy Garden Gecko Glacier Glade Grove Harbor
  Hare Hedgehog Heron Horizon Ibis Island Juniper Kestrel Kite Koala Lagoon Lantern Lark Lemur Lotus Lynx
  Magpie Mango Maple Marten Meadow Meteor Moon Moose Nebula Newt Oak Ocean Orbit Orca Orchid Oriole Osprey
  Otter Owl Panda Pebble Pelican Penguin Pine Planet Plover Pond Poppy Prairie Puffin Quail Rabbit Raven Reef
  Ridge River Robin Sapling Seal Sparrow Spruce Star Summit Swan Thistle Tide Trail Tulip Turtle Valley
  Walrus Willow Wren Yak
`);

/** Only a listed adjective followed by a listed noun is a username. */
export const usernameSchema = z
  .string()
  .min(3)
  .max(24)
  .refine(
    (name) => adjectives.some((word) => name.startsWith(word) && nouns.includes(name.slice(word.length))),
    "Pick one of the usernames shown.",
  );

export function suggestUsernames(count: number, random: () => number = Math.random): string[] {
  const pick = (list: string[]): string | undefined => list[Math.floor(random() * list.length)];
  const names = new Set<string>();
  while (names.size < count) names.add(`${pick(adjectives)}${pick(nouns)}`);
  return [...names];
}

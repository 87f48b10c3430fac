#!/usr/bin/env bash
# Rebuilds assets/fonts from the full fonts. Needs fonttools (pyftsubset).
# Usage: scripts/subsetFonts.sh INTER_DIRECTORY NOTO_SANS_CJK_REGULAR_TTC
set -euo pipefail

inter_directory=$1
noto_collection=$2
output_directory="$(dirname "$0")/../assets/fonts"

# Latin with its extensions, Greek, punctuation, super- and subscripts, arrows and operators.
inter_ranges='20-7E,A0-17F,218-21B,391-3C9,1D50,2009-2026,202F,2039-203A,2070-208E,2190-2195,21C4,2212,2219,221E,2248,2260-2265,22C5,2713'
for weight in Regular SemiBold Bold; do
  pyftsubset "$inter_directory/Inter-$weight.otf" --unicodes="$inter_ranges" \
    --layout-features='kern,tnum,ccmp,locl,mark' --name-IDs='*' --no-hinting \
    --output-file="$output_directory/Inter-$weight.otf"
done

# Font 3 of the collection is Noto Sans CJK TC.
chinese_names=$(node -p "require('$(realpath "$output_directory/../dataset.json")').elements.map((element) => element.names['zh-Hant']).join('')")
pyftsubset "$noto_collection" --font-number=3 --text="$chinese_names" --layout-features='' \
  --name-IDs='*' --no-hinting --output-file="$output_directory/NotoSansCJKtc-ElementNames.otf"

cd "$output_directory/../.."
icon_code_points=$(grep -o '0x[0-9a-f]*' constants/icons.js | paste -sd, -)
pyftsubset "$(find node_modules/@expo/vector-icons -name Ionicons.ttf)" \
  --unicodes="$icon_code_points" --layout-features='' --name-IDs='*' --no-hinting \
  --output-file=assets/fonts/Ionicons-Subset.ttf

// Makes the phone apps' icons from app/web/public/icon.svg, which is one path on a coloured square of 72 units.
import fs from 'node:fs';
import sharp from 'sharp';

const svg = fs.readFileSync('app/web/public/icon.svg', 'utf8');
const [, background] = svg.match(/<rect[^>]* fill="([^"]+)"/);
const [, outline] = svg.match(/ d="([^"]+)"/);
const resources = 'app/android/app/src/main/res';

const atSize = (pixels) => sharp(Buffer.from(svg), { density: pixels }).resize(pixels);

// iOS rounds the corners itself, and refuses transparency.
await atSize(1024).flatten({ background }).toFile('app/ios/SocialWorkDocumentation/Images.xcassets/AppIcon.appiconset/icon.png');

for (const [density, pixels] of Object.entries({ mdpi: 48, hdpi: 72, xhdpi: 96, xxhdpi: 144, xxxhdpi: 192 })) {
  fs.mkdirSync(`${resources}/mipmap-${density}`, { recursive: true });
  await atSize(pixels).toFile(`${resources}/mipmap-${density}/ic_launcher.png`);
}

// An adaptive icon has 108 units, of which launchers show the middle 72.
fs.writeFileSync(
  `${resources}/drawable/ic_launcher_foreground.xml`,
  `<vector xmlns:android="http://schemas.android.com/apk/res/android"
    android:width="108dp" android:height="108dp" android:viewportWidth="108" android:viewportHeight="108">
    <group android:translateX="18" android:translateY="18">
        <path android:fillColor="#ffffff" android:fillType="evenOdd" android:pathData="${outline}" />
    </group>
</vector>
`
);

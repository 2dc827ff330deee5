// Renders every launcher, notification and launch image from assets/icon/.
import {mkdirSync, readFileSync, writeFileSync} from 'node:fs';
import path from 'node:path';
import {Resvg} from '@resvg/resvg-js';
import {PNG} from 'pngjs';

const ROOT = path.join(__dirname, '../..');
const ANDROID_RESOURCES = 'android/app/src/main/res';
const IOS_IMAGES = 'ios/Swathline/Images.xcassets';
const SCALE_BY_DENSITY = {mdpi: 1, hdpi: 1.5, xhdpi: 2, xxhdpi: 3, xxxhdpi: 4};
const PNG_COLOR_TYPE_RGB = 2;

// The sources use Android's adaptive icon grid: 108 units, of which a launcher
// shows the middle 72.
const FULL_VIEW_BOX = '0 0 108 108';
const VISIBLE_VIEW_BOX = '18 18 72 72';
const MARK_VIEW_BOX = '28 27 52 52';

const WHITE_FILTER =
    '<filter id="white" filterUnits="userSpaceOnUse" x="0" y="0" width="108" height="108"><feFlood flood-color="#fff"/><feComposite in2="SourceAlpha" operator="in"/></filter>';

/** Returns the elements inside the source's root element. */
const readLayer = name =>
    readFileSync(path.join(ROOT, `assets/icon/${name}.svg`), 'utf8').replace(
        /<\/?svg[^>]*>/g,
        ''
    );

const clipCorners = (content, radius) =>
    `<clipPath id="outline"><rect x="18" y="18" width="72" height="72" rx="${radius}"/></clipPath><g clip-path="url(#outline)">${content}</g>`;

const background = readLayer('background');
const foreground = readLayer('foreground');
const silhouette = `${WHITE_FILTER}<g filter="url(#white)">${foreground}</g>`;
const icon = background + foreground;

// [resource, content, view box, size in dp]
const ANDROID_IMAGES = [
    ['mipmap/ic_launcher', clipCorners(icon, 14), VISIBLE_VIEW_BOX, 48],
    ['mipmap/ic_launcher_round', clipCorners(icon, 36), VISIBLE_VIEW_BOX, 48],
    ['mipmap/ic_launcher_background', background, FULL_VIEW_BOX, 108],
    ['mipmap/ic_launcher_foreground', foreground, FULL_VIEW_BOX, 108],
    ['mipmap/ic_launcher_monochrome', silhouette, FULL_VIEW_BOX, 108],
    ['drawable/ic_notification', silhouette, MARK_VIEW_BOX, 24],
    ['drawable/launch_mark', foreground, FULL_VIEW_BOX, 288]
];

function renderPng(content, viewBox, pixelSize) {
    const svg = `<svg xmlns="http://www.w3.org/2000/svg" viewBox="${viewBox}">${content}</svg>`;
    return new Resvg(svg, {
        fitTo: {mode: 'width', value: pixelSize},
        font: {loadSystemFonts: false}
    })
        .render()
        .asPng();
}

const removeAlphaChannel = png =>
    PNG.sync.write(PNG.sync.read(png), {colorType: PNG_COLOR_TYPE_RGB});

function writeImage(relativePath, png) {
    const outputPath = path.join(ROOT, relativePath);
    mkdirSync(path.dirname(outputPath), {recursive: true});
    writeFileSync(outputPath, png);
}

function writeAndroidImages() {
    for (const [resource, content, viewBox, sizeDp] of ANDROID_IMAGES) {
        const [type, name] = resource.split('/');
        for (const [density, scale] of Object.entries(SCALE_BY_DENSITY)) {
            writeImage(
                `${ANDROID_RESOURCES}/${type}-${density}/${name}.png`,
                renderPng(content, viewBox, sizeDp * scale)
            );
        }
    }
}

/** Writes each image that the set's Contents.json lists. */
function writeIosImageSet(setName, renderImage) {
    const directory = `${IOS_IMAGES}/${setName}`;
    const {images} = JSON.parse(
        readFileSync(path.join(ROOT, directory, 'Contents.json'), 'utf8')
    );
    for (const {filename, size, scale} of images) {
        writeImage(
            `${directory}/${filename}`,
            renderImage(parseFloat(scale), parseFloat(size))
        );
    }
}

writeAndroidImages();
// The App Store rejects an icon with an alpha channel.
writeIosImageSet('AppIcon.appiconset', (scale, size) =>
    removeAlphaChannel(renderPng(icon, VISIBLE_VIEW_BOX, size * scale))
);
writeIosImageSet('LaunchMark.imageset', scale =>
    renderPng(foreground, FULL_VIEW_BOX, 288 * scale)
);

import {parseArguments, USAGE} from './parseArguments';
import {runReplay} from './runReplay';

async function main() {
    const options = parseArguments(process.argv.slice(2));
    console.log(options ? JSON.stringify(await runReplay(options)) : USAGE);
}

main().catch(error => {
    console.error(`replay: ${error.message}`);
    process.exitCode = 1;
});

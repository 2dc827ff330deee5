import {useState} from 'react';
import Glyph from './Glyph';
import PanelButton from './PanelButton';

/** Links to the dev server's outbox, or shows the in-memory backend's newest mail. */
const Outbox = ({controls: {settings, adapters}}) => {
    // undefined before the outbox is opened, null when it is empty
    const [mail, setMail] = useState();

    if (settings.serverUrl) {
        return (
            <a
                className="button"
                href={`${settings.serverUrl}/dev/outbox`}
                target="_blank"
                rel="noreferrer">
                <Glyph name="email-outline" />
                Outbox
            </a>
        );
    }
    return (
        <>
            <PanelButton
                icon="email-outline"
                label="Outbox"
                onClick={() => setMail(adapters.backend.outbox[0] ?? null)}
            />
            {mail === null && <p className="mail">No mail has been sent.</p>}
            {mail && (
                <p className="mail">
                    <span>
                        {mail.to}: code <strong>{mail.code}</strong>
                    </span>
                    <PanelButton
                        icon="link"
                        label="Open link"
                        onClick={() => adapters.links.emitUrl(mail.link)}
                    />
                </p>
            )}
        </>
    );
};

export default Outbox;

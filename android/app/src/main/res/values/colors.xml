<resources>
    <color name="primary">#1b7a43</color>
</resources>

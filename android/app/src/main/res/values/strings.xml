<resources>
    <string name="app_name">Tallyfork</string>
    <string name="vote_widget_name">Open vote</string>
    <string name="vote_widget_description">Vote on where to eat, and see what wins.</string>
</resources>
